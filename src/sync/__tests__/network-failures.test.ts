import { computeExpenseTotals, HOUR_MS, listStops } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildDeliveryStop,
  buildExpense,
  buildOrder,
  buildOrderInProgress,
  CURRENT_TIME,
} from '../../../tests/builders/order.builders';
import { buildTripActions } from '../../../tests/builders/trip.builders';
import {
  advanceTime,
  installFakeClock,
  listWriteRequests,
  startOfflinePhone,
  startPhone,
} from '../../../tests/support/sync-phone';
import { selectItemWorkerStatus } from '../../store/sync-status.slice';

installFakeClock();

const stop = buildDeliveryStop();
const order = buildOrderInProgress([stop]);
const expense = buildAction('createExpense', { orderId: order.id, amount: 150_000 });
const photo = buildAction('addPhoto', { stopId: stop.id });

async function startPhoneWithLostResponse() {
  const phone = await startPhone([order]);
  phone.server.failRequests('lost_response');
  await phone.saveActions(order.id, expense);
  return phone;
}

describe('a lost response', () => {
  it('leaves one record and an empty queue', async () => {
    const phone = await startPhoneWithLostResponse();

    await advanceTime(5_000);

    expect(phone.server.getOrder(order.id).expenses).toHaveLength(1);
    expect(phone.getItems()).toEqual([]);
  });

  it('totals the record once when a refresh returns it before the retry', async () => {
    const phone = await startPhoneWithLostResponse();

    await phone.sync.refreshOrders();

    expect(phone.describeItems()).toEqual(['createExpense queued']);
    expect(computeExpenseTotals(phone.getOrder(order.id)?.expenses ?? []).total).toBe(150_000);
  });

  it.each([
    [buildAction('updateExpense', { expenseId: expense.id, amount: 90_000 }), [90_000]],
    [buildAction('deleteExpense', { expenseId: expense.id }), []],
  ])(
    'sends a later change as a new item after the unchanged create (%#)',
    async (change, expectedAmounts) => {
      const phone = await startPhoneWithLostResponse();
      const [attemptedItem] = phone.getItems();

      await phone.saveActions(order.id, change);
      const [itemAfterChange] = phone.getItems();
      await advanceTime(5_000);

      expect(itemAfterChange).toEqual(attemptedItem);
      expect(phone.server.getOrder(order.id).expenses.map(({ amount }) => amount)).toEqual(
        expectedAmounts,
      );
    },
  );

  it('acknowledges the retry of a delete that was already committed', async () => {
    const orderWithExpense = buildOrder({ expenses: [buildExpense()] });
    const expenseId = orderWithExpense.expenses[0].id;
    const phone = await startPhone([orderWithExpense]);
    phone.server.failRequests('lost_response');
    await phone.saveActions(orderWithExpense.id, buildAction('deleteExpense', { expenseId }));

    await advanceTime(5_000);

    expect(phone.getItems()).toEqual([]);
  });
});

describe('an upload', () => {
  it('is cancelled after 30 s without progress, and retried', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('timeout');
    await phone.saveActions(order.id, photo);

    await advanceTime(30_000 + 5_000);

    expect(listWriteRequests(phone.server)).toEqual(['POST /media', 'POST /media']);
  });

  it('continues past 30 s while it makes progress, and shows that progress', async () => {
    const phone = await startPhone([order]);
    const uploadFile = jest.spyOn(phone.device.services.fileUploader, 'uploadFile');
    phone.server.failRequests('timeout');
    await phone.saveActions(order.id, photo);

    await advanceTime(29_000);
    uploadFile.mock.calls[0][0].onProgress(60_000, 240_000);
    await advanceTime(29_000);

    expect(selectItemWorkerStatus(phone.getState(), phone.getItems()[0].id)).toMatchObject({
      phase: 'sending',
      uploadPercent: 25,
    });
  });
});

it('syncs although the phone reports that it is offline', async () => {
  const phone = await startPhone([order]);
  phone.device.reportConnectivity(false);

  await phone.saveActions(order.id, expense);

  expect(phone.server.getOrder(order.id).expenses).toHaveLength(1);
});

it('keeps the time of each action when a trip syncs hours later', async () => {
  const tripOrder = buildOrder();
  const phone = await startOfflinePhone([tripOrder]);
  await phone.saveActions(tripOrder.id, ...buildTripActions(tripOrder));

  jest.setSystemTime(Date.now() + 5 * HOUR_MS);
  await phone.reconnectNetwork();

  const actionTime = CURRENT_TIME.toISOString();
  const serverOrder = phone.server.getOrder(tripOrder.id);
  expect(serverOrder.legs[0]).toMatchObject({ startedAt: actionTime, completedAt: actionTime });
  expect(listStops(serverOrder)[1]).toMatchObject({
    checkIn: { deviceTime: actionTime, serverTime: '2027-01-08T07:00:00.000Z' },
    photos: [{ takenAt: actionTime }],
    signature: { signedAt: actionTime },
  });
});
