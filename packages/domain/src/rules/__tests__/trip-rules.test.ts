import { describe, expect, it } from 'vitest';
import { buildAction } from '../../../../../tests/builders/action.builders';
import {
  buildCheckIn,
  buildDeliveryStop,
  buildExpense,
  buildLeg,
  buildOrder,
  buildOrderInProgress,
  buildPhoto,
  buildSignature,
  buildStop,
  CURRENT_TIME,
  offsetNorth,
} from '../../../../../tests/builders/order.builders';
import { findRuleViolation, type DriverAction, type Order } from '../..';

const STOP_ACTION_KINDS = ['createCheckIn', 'addPhoto', 'saveSignature', 'completeStop'] as const;

function findViolationCode(order: Order, action: DriverAction) {
  return findRuleViolation(order, action, CURRENT_TIME)?.code;
}

describe.each(['acceptOrder', 'rejectOrder'] as const)('%s', kind => {
  it.each([
    ['assigned', undefined],
    ['draft', 'invalid_order_status'],
    ['accepted', 'invalid_order_status'],
    ['rejected', 'invalid_order_status'],
    ['in_progress', 'invalid_order_status'],
    ['completed', 'invalid_order_status'],
    ['cancelled', 'order_cancelled'],
  ] as const)('with the status %s gives %s', (status, code) => {
    const order = buildOrder({ status });

    expect(findViolationCode(order, buildAction(kind, { orderId: order.id }))).toBe(code);
  });
});

describe('startLeg', () => {
  it.each([
    ['accepted', undefined],
    ['assigned', 'invalid_order_status'],
    ['rejected', 'invalid_order_status'],
  ] as const)('on the first leg of an order that is %s gives %s', (status, code) => {
    const order = buildOrder({ status });

    expect(findViolationCode(order, buildAction('startLeg', { legId: order.legs[0].id }))).toBe(
      code,
    );
  });

  it.each([
    ['pending', 'leg_out_of_sequence'],
    ['in_progress', 'leg_out_of_sequence'],
    ['completed', undefined],
  ] as const)('on the second leg while the first is %s gives %s', (status, code) => {
    const order = buildOrder({ status: 'in_progress', legs: [buildLeg({ status }), buildLeg()] });

    expect(findViolationCode(order, buildAction('startLeg', { legId: order.legs[1].id }))).toBe(
      code,
    );
  });

  it('refuses a leg that is already in progress', () => {
    const order = buildOrderInProgress([buildStop()]);
    const action = buildAction('startLeg', { legId: order.legs[0].id });

    expect(findViolationCode(order, action)).toBe('leg_out_of_sequence');
  });

  it('accepts a deviceTime from a wrong phone clock', () => {
    const order = buildOrder();
    const deviceTime = '1970-01-01T00:00:00.000Z';
    const action = buildAction('startLeg', { legId: order.legs[0].id, deviceTime });

    expect(findViolationCode(order, action)).toBeUndefined();
  });
});

describe.each(STOP_ACTION_KINDS)('%s outside the current stop', kind => {
  const stop = buildDeliveryStop();

  it.each([
    [
      'an earlier stop is incomplete',
      'stop_out_of_sequence',
      buildOrderInProgress([buildStop(), stop]),
    ],
    [
      'the leg is pending',
      'stop_out_of_sequence',
      buildOrder({ legs: [buildLeg({ stops: [stop] })] }),
    ],
    [
      'the stop is completed',
      'stop_completed',
      buildOrderInProgress([{ ...stop, status: 'completed' }]),
    ],
    [
      'the order is cancelled',
      'order_cancelled',
      buildOrderInProgress([stop], { status: 'cancelled' }),
    ],
    ['the stop is in another order', 'not_found', buildOrderInProgress([buildStop()])],
  ])('when %s gives %s', (_name, code, order) => {
    expect(findViolationCode(order, buildAction(kind, { stopId: stop.id }))).toBe(code);
  });
});

describe('createCheckIn', () => {
  it.each([
    [120, null, undefined],
    [800, null, 'note_required'],
    [800, 'The gate is closed', undefined],
  ])('%d m away with the note %j gives %s', (distanceM, note, code) => {
    const stop = buildStop({ radiusM: 200 });
    const position = offsetNorth(stop, distanceM);
    const action = buildAction('createCheckIn', { stopId: stop.id, ...position, note });

    expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe(code);
  });

  it('refuses a second check-in', () => {
    const stop = buildStop({ status: 'arrived', checkIn: buildCheckIn() });
    const action = buildAction('createCheckIn', { stopId: stop.id });

    expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe('check_in_exists');
  });
});

describe('addPhoto', () => {
  it.each([
    [29, undefined],
    [30, 'limit_exceeded'],
  ])('at a stop with %d photos gives %s', (length, code) => {
    const stop = buildStop({ photos: Array.from({ length }, () => buildPhoto()) });
    const action = buildAction('addPhoto', { stopId: stop.id });

    expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe(code);
  });

  it('refuses the id of an existing photo', () => {
    const stop = buildStop({ photos: [buildPhoto()] });
    const action = buildAction('addPhoto', { stopId: stop.id, id: stop.photos[0].id });

    expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe('id_conflict');
  });

  it('refuses the id of a receipt that has not arrived yet', () => {
    const stop = buildStop();
    const action = buildAction('addPhoto', { stopId: stop.id });
    const expenses = [buildExpense({ receiptPhotoId: action.id })];

    expect(findViolationCode(buildOrderInProgress([stop], { expenses }), action)).toBe(
      'id_conflict',
    );
  });
});

it.each([
  ['arrived', undefined],
  ['completed', 'stop_completed'],
] as const)('deletePhoto at a stop that is %s gives %s', (status, code) => {
  const stop = buildStop({ status, photos: [buildPhoto()] });
  const action = buildAction('deletePhoto', { photoId: stop.photos[0].id });

  expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe(code);
});

it.each([
  ['a pickup', 'validation_failed', buildStop()],
  ['a delivery before the check-in', undefined, buildDeliveryStop()],
  [
    'a delivery that has a signature',
    undefined,
    buildDeliveryStop({ signature: buildSignature() }),
  ],
])('saveSignature at %s gives %s', (_name, code, stop) => {
  const action = buildAction('saveSignature', { stopId: stop.id });

  expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe(code);
});

it.each([
  ['all evidence', undefined, {}],
  ['no check-in', 'stop_requirements_missing', { checkIn: null }],
  ['one of two photos', 'stop_requirements_missing', { minPhotos: 2 }],
  ['no required signature', 'stop_requirements_missing', { signature: null }],
  ['no optional signature', undefined, { signature: null, signatureRequired: false }],
  ['no optional photo', undefined, { photos: [], minPhotos: 0 }],
])('completeStop with %s gives %s', (_name, code, overrides) => {
  const evidence = { checkIn: buildCheckIn(), photos: [buildPhoto()], signature: buildSignature() };
  const stop = buildDeliveryStop({ ...evidence, ...overrides });
  const action = buildAction('completeStop', { stopId: stop.id });

  expect(findViolationCode(buildOrderInProgress([stop]), action)).toBe(code);
});
