import { expect, it } from 'vitest';
import {
  buildDeliveryStop,
  buildOrder,
  buildOrderInProgress,
  buildPhoto,
  buildStop,
  buildUser,
} from '../../../../../tests/builders/order.builders';
import {
  canAccessOrder,
  countCompletedStops,
  findMissingStopRequirements,
  isOrderInTab,
  ORDER_STATUSES,
} from '../..';

it.each([
  ['new', ['assigned']],
  ['active', ['accepted', 'in_progress']],
  ['done', ['rejected', 'completed', 'cancelled']],
] as const)('the %s tab holds the statuses %j', (tab, expectedStatuses) => {
  expect(ORDER_STATUSES.filter(status => isOrderInTab({ status }, tab))).toEqual(expectedStatuses);
});

it.each([
  ['its driver', 'assigned', true, buildUser()],
  ['its driver', 'draft', false, buildUser()],
  ['another driver', 'assigned', false, buildUser({ id: 'another' })],
  ['a dispatcher', 'draft', true, buildUser({ id: 'another', role: 'dispatcher' })],
] as const)('access of %s to an order that is %s is %s', (_name, status, expected, user) => {
  expect(canAccessOrder(user, buildOrder({ status }))).toBe(expected);
});

it('reports every missing requirement of a stop', () => {
  const stop = buildDeliveryStop({ minPhotos: 3, photos: [buildPhoto()] });

  expect(findMissingStopRequirements(stop)).toEqual({
    isCheckInMissing: true,
    missingPhotoCount: 2,
    isSignatureMissing: true,
  });
});

it('does not count an arrived stop as completed', () => {
  const stops = [buildStop({ status: 'completed' }), buildStop({ status: 'arrived' })];

  expect(countCompletedStops(buildOrderInProgress(stops))).toBe(1);
});
