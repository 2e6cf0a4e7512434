import {
  buildLeg,
  buildOrder,
  buildStop,
  DRIVER_ID,
} from '../../../../tests/builders/order.builders';
import { createInitialContent, moveStop, upsertStop, type LegInput } from '../order-content';

const TODAY = '2027-01-08';

function buildLegs(...stopNamesByLeg: string[][]): LegInput[] {
  return stopNamesByLeg.map(names => buildLeg({ stops: names.map(name => buildStop({ name })) }));
}

function listStopNames(legs: LegInput[]): string[][] {
  return legs.map(leg => leg.stops.map(stop => stop.name));
}

describe('moveStop', () => {
  it.each([
    { title: 'down within its leg', legIndex: 0, stopIndex: 0, offset: 1, expected: 'BA|CD' },
    { title: 'up within its leg', legIndex: 1, stopIndex: 1, offset: -1, expected: 'AB|DC' },
    { title: 'down into the next leg', legIndex: 0, stopIndex: 1, offset: 1, expected: 'A|BCD' },
    { title: 'up into the previous leg', legIndex: 1, stopIndex: 0, offset: -1, expected: 'ABC|D' },
  ] as const)('moves a stop $title', ({ legIndex, stopIndex, offset, expected }) => {
    const legs = buildLegs(['A', 'B'], ['C', 'D']);

    const movedLegs = moveStop(legs, legIndex, legs[legIndex].stops[stopIndex], offset);

    expect(
      listStopNames(movedLegs)
        .map(names => names.join(''))
        .join('|'),
    ).toBe(expected);
  });
});

describe('upsertStop', () => {
  it('replaces the stop that has the same id, in place', () => {
    const legs = buildLegs(['A', 'B']);

    const nextLegs = upsertStop(legs, 0, { ...legs[0].stops[0], name: 'C' });

    expect(listStopNames(nextLegs)).toEqual([['C', 'B']]);
  });
});

describe('a duplicate', () => {
  it.each([
    ['2027-01-05', TODAY],
    ['2027-01-12', '2027-01-12'],
  ])('of an order planned for %s is planned for %s', (plannedDate, expectedDate) => {
    const order = buildOrder({ plannedDate });

    expect(createInitialContent({ mode: 'duplicate', order }, TODAY).plannedDate).toBe(
      expectedDate,
    );
  });

  it.each([
    ['completed', DRIVER_ID],
    ['rejected', null],
  ] as const)('of a %s order has the driverId %s', (status, expectedDriverId) => {
    const order = buildOrder({ status, driverId: DRIVER_ID });

    expect(createInitialContent({ mode: 'duplicate', order }, TODAY).driverId).toBe(
      expectedDriverId,
    );
  });
});
