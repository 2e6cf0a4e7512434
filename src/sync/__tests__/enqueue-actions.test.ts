import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildOrder,
  buildOrderInProgress,
  buildStop,
  DRIVER_ID,
} from '../../../tests/builders/order.builders';
import { buildExpenseWithReceipt } from '../../../tests/builders/trip.builders';
import { installFakeClock, startOfflinePhone } from '../../../tests/support/sync-phone';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);

it('trims text and normalizes it to NFC', async () => {
  const phone = await startOfflinePhone([order]);

  await phone.saveActions(
    order.id,
    buildAction('createExpense', { orderId: order.id, note: ' Trạm thu phí '.normalize('NFD') }),
  );

  expect(phone.getItems()[0].action).toMatchObject({ note: 'Trạm thu phí' });
});

it.each([
  ['validation_failed', buildAction('createExpense', { orderId: order.id, amount: 0 })],
  ['stop_requirements_missing', buildAction('completeStop', { stopId: stop.id })],
])('saves none of the actions when one is refused with %s', async (code, invalidAction) => {
  const phone = await startOfflinePhone([order]);
  const checkIn = buildAction('createCheckIn', { stopId: stop.id });

  await expect(phone.saveActions(order.id, checkIn, invalidAction)).rejects.toMatchObject({ code });

  expect(phone.getItems()).toEqual([]);
});

it('queues one record when it is saved twice at the same time', async () => {
  const phone = await startOfflinePhone([order]);
  const expense = buildAction('createExpense', { orderId: order.id });

  await Promise.allSettled([
    phone.saveActions(order.id, expense),
    phone.saveActions(order.id, expense),
  ]);

  expect(phone.describeItems()).toEqual(['createExpense queued']);
});

it('writes only the outbox key, once and under 10 kB, with 200 orders and 10 queued photos', async () => {
  const phone = await startOfflinePhone([
    order,
    ...Array.from({ length: 199 }, () => buildOrder()),
  ]);
  await phone.saveActions(
    order.id,
    ...Array.from({ length: 10 }, () => buildAction('addPhoto', { stopId: stop.id })),
  );
  const setItem = jest.spyOn(phone.device.services.keyValueStorage, 'setItem');

  await phone.saveActions(order.id, ...buildExpenseWithReceipt({ orderId: order.id }));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([`persist:${DRIVER_ID}:outbox`]);
  expect(Buffer.byteLength(setItem.mock.calls[0][1])).toBeLessThan(10_000);
});
