import { listStops } from '@kilopost/domain';
import { afterAll, expect, it } from 'vitest';
import { offsetNorth } from '../../../../../tests/builders/order.builders';
import {
  acceptOrder,
  cancelOrder,
  completeStop,
  completeStopWithEvidence,
  createAcceptedOrder,
  createCheckIn,
  createStartedOrder,
  createTestUsers,
  DELIVERY,
  fetchOrder,
  PICKUP,
  rejectOrder,
  startLeg,
  startTestServer,
  TEST_JPEG,
  uploadPhoto,
  type TestOrder,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);
const users = await createTestUsers(api);
const { dispatcher, driver } = users;

const TWO_LEGS = { legs: [{ stops: [PICKUP, DELIVERY] }, { stops: [DELIVERY] }] };

it('completes a two-leg order stop by stop', async () => {
  const { order, pickup, delivery } = await createStartedOrder(users, TWO_LEGS);

  await completeStopWithEvidence(driver, pickup);
  await completeStopWithEvidence(driver, delivery);
  await startLeg(driver, order.legs[1].id);
  await completeStopWithEvidence(driver, order.legs[1].stops[0]);

  expect(await fetchOrder(dispatcher, order.id)).toMatchObject({
    status: 'completed',
    legs: [{ status: 'completed' }, { status: 'completed' }],
  });
});

it('computes distanceM and inRange, whatever the client claims', async () => {
  const { pickup } = await createStartedOrder(users);
  const fields = { ...offsetNorth(pickup, 800), note: 'Queue', distanceM: 0, inRange: true };

  const { order } = await createCheckIn(driver, pickup, fields);

  expect(listStops(order)[0].checkIn).toMatchObject({
    distanceM: expect.closeTo(800),
    inRange: false,
  });
});

it('keeps the device times of work that syncs later, and adds serverTime', async () => {
  const { order, pickup } = await createAcceptedOrder(users);
  const [startedAt, deviceTime, takenAt, completedAt] = [1, 2, 3, 4].map(
    hour => `2026-01-08T0${hour}:00:00.000Z`,
  );

  await startLeg(driver, pickup.legId, { deviceTime: startedAt });
  const { serverTime } = await createCheckIn(driver, pickup, { deviceTime });
  await uploadPhoto(driver, TEST_JPEG, { stopId: pickup.id, takenAt });
  await completeStop(driver, pickup.id, { deviceTime: completedAt });

  const [leg] = (await fetchOrder(dispatcher, order.id)).legs;
  expect(leg.startedAt).toBe(startedAt);
  expect(leg.stops[0]).toMatchObject({
    checkIn: { deviceTime, serverTime },
    photos: [{ takenAt }],
    completedAt,
  });
});

it.each<[number, string, (testOrder: TestOrder) => Promise<unknown>]>([
  [400, 'validation_failed', ({ order }) => rejectOrder(driver, order.id, { reason: ' ' })],
  [400, 'note_required', ({ pickup }) => createCheckIn(driver, pickup, offsetNorth(pickup, 800))],
  [409, 'invalid_order_status', ({ order }) => acceptOrder(driver, order.id)],
  [409, 'leg_out_of_sequence', ({ order }) => startLeg(driver, order.legs[1].id)],
  [409, 'stop_out_of_sequence', ({ delivery }) => createCheckIn(driver, delivery)],
  [409, 'stop_requirements_missing', ({ pickup }) => completeStop(driver, pickup.id)],
])('changes nothing when it answers %d %s', async (status, code, sendAction) => {
  const testOrder = await createStartedOrder(users, TWO_LEGS);

  await expect(sendAction(testOrder)).rejects.toMatchObject({ status, code });

  expect(await fetchOrder(driver, testOrder.order.id)).toEqual(testOrder.order);
});

it('names each invalid field of a check-in', async () => {
  const { pickup } = await createStartedOrder(users);

  const request = createCheckIn(driver, pickup, { lat: 91, accuracyM: -1 });

  await expect(request).rejects.toMatchObject({
    fieldErrors: [{ path: 'lat' }, { path: 'accuracyM' }],
  });
});

it('refuses a change to a cancelled order with "Order was cancelled"', async () => {
  const { order, pickup } = await createStartedOrder(users);
  await cancelOrder(dispatcher, order.id);

  const request = createCheckIn(driver, pickup);

  await expect(request).rejects.toMatchObject({ status: 409, message: 'Order was cancelled' });
});
