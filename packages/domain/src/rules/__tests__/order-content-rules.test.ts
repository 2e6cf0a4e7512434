import { describe, expect, it } from 'vitest';
import { buildUser } from '../../../../../tests/builders/order.builders';
import { listAssignmentIssues, listOrderLimitIssues } from '../order-content-rules';

const PICKUP = { type: 'pickup' } as const;
const DELIVERY = { type: 'delivery' } as const;

function buildLegs(legCount: number, stopsPerLeg: number) {
  return Array(legCount).fill({ stops: Array(stopsPerLeg).fill(PICKUP) });
}

describe('listOrderLimitIssues', () => {
  it('accepts 20 legs with 100 stops', () => {
    expect(listOrderLimitIssues(buildLegs(20, 5))).toEqual([]);
  });

  it('names the 21st leg', () => {
    expect(listOrderLimitIssues(buildLegs(21, 1))).toEqual([
      { reason: 'too_many_legs', legIndex: 20 },
    ]);
  });

  it('names the 101st stop', () => {
    expect(listOrderLimitIssues(buildLegs(3, 40))).toEqual([
      { reason: 'too_many_stops', legIndex: 2, stopIndex: 20 },
    ]);
  });
});

describe('listAssignmentIssues', () => {
  const legs = [{ stops: [PICKUP] }, { stops: [DELIVERY] }];

  it('accepts a pickup and a delivery in different legs', () => {
    expect(listAssignmentIssues(legs, buildUser())).toEqual([]);
  });

  it('names an empty leg', () => {
    expect(listAssignmentIssues([...legs, { stops: [] }], buildUser())).toEqual([
      { reason: 'empty_leg', legIndex: 2 },
    ]);
  });

  it.each([{ active: false }, { role: 'dispatcher' }] as const)(
    'refuses a user with %j',
    fields => {
      expect(listAssignmentIssues(legs, buildUser(fields))).toEqual([
        { reason: 'driver_unavailable' },
      ]);
    },
  );

  it('lists everything that an empty order lacks', () => {
    const reasons = listAssignmentIssues([], undefined).map(issue => issue.reason);

    expect(reasons).toEqual(['driver_missing', 'pickup_missing', 'delivery_missing']);
  });
});
