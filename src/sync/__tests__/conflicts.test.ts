import { HOUR_MS, type DriverAction } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildExpense,
  buildOrder,
  buildOrderInProgress,
  buildStop,
  CURRENT_TIME,
} from '../../../tests/builders/order.builders';
import { buildExpenseWithReceipt, buildReceiptAction } from '../../../tests/builders/trip.builders';
import {
  advanceTime,
  installFakeClock,
  startOfflinePhone,
  startPhone,
} from '../../../tests/support/sync-phone';
import { canRetryItem } from '../../store/outbox-item';
import { selectRefusedExpenses } from '../../store/outbox.selectors';

installFakeClock();

describe('an order cancelled while the driver is offline', () => {
  const stop = buildStop();
  const order = buildOrderInProgress([stop]);
  const otherOrder = buildOrder({ status: 'assigned' });
  const [expense, receipt] = buildExpenseWithReceipt({ orderId: order.id, amount: 150_000 });

  async function syncAfterCancellation() {
    const phone = await startOfflinePhone([order, otherOrder]);
    await phone.saveActions(
      order.id,
      buildAction('createCheckIn', { stopId: stop.id }),
      expense,
      receipt,
    );
    await phone.saveActions(otherOrder.id, buildAction('acceptOrder', { orderId: otherOrder.id }));
    phone.server.cancelOrder(order.id);
    await phone.reconnectNetwork();
    return phone;
  }

  it('fails each of its items with order_cancelled, and offers no retry', async () => {
    const phone = await syncAfterCancellation();

    expect(phone.describeItems()).toEqual([
      'createCheckIn order_cancelled',
      'createExpense order_cancelled',
      'addPhoto order_cancelled',
    ]);
    expect(phone.getItems().filter(canRetryItem)).toEqual([]);
  });

  it('keeps the content of a refused expense viewable', async () => {
    const phone = await syncAfterCancellation();

    expect(selectRefusedExpenses(phone.getState(), order.id)).toMatchObject([
      { values: { amount: 150_000 }, receipt: { id: receipt.id }, canCorrect: false },
    ]);
  });

  it('does not hold up other orders', async () => {
    const phone = await syncAfterCancellation();

    expect(phone.server.getOrder(otherOrder.id).status).toBe('accepted');
  });

  it('becomes read-only at the first refusal, without waiting for a refresh', async () => {
    const phone = await startPhone([order]);
    phone.server.cancelOrder(order.id);
    await phone.saveActions(order.id, buildAction('createCheckIn', { stopId: stop.id }));

    await expect(phone.saveActions(order.id, expense)).rejects.toMatchObject({
      code: 'order_cancelled',
    });
  });

  it('still delivers the receipt of an expense that arrived before the cancellation', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable', { route: 'POST /media' });
    await phone.saveActions(order.id, expense, receipt);

    phone.server.cancelOrder(order.id);
    await phone.sync.syncNow();

    expect(phone.server.getOrder(order.id).expenses[0].receipt?.id).toBe(receipt.id);
  });
});

describe('an expense approved while a change to it is queued', () => {
  const order = buildOrder({ expenses: [buildExpense({ amount: 150_000 })] });
  const expenseId = order.expenses[0].id;
  const edit = buildAction('updateExpense', { expenseId, amount: 1_500_000 });

  it.each([edit, buildAction('deleteExpense', { expenseId })])(
    'fails $kind and keeps the approved amount',
    async change => {
      const phone = await startOfflinePhone([order]);
      await phone.saveActions(order.id, change);

      phone.server.reviewExpense(expenseId, 'approved');
      await phone.reconnectNetwork();

      expect(phone.describeItems()).toEqual([`${change.kind} expense_already_approved`]);
      expect(phone.getOrder(order.id)?.expenses).toMatchObject([
        { status: 'approved', amount: 150_000 },
      ]);
    },
  );

  it('never shows the queued amount as approved', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, edit);

    phone.server.reviewExpense(expenseId, 'approved');
    await phone.sync.refreshOrders();

    expect(phone.describeItems()).toEqual(['updateExpense queued']);
    expect(phone.getOrder(order.id)?.expenses).toMatchObject([
      { status: 'approved', amount: 150_000 },
    ]);
  });
});

describe('an expense saved on a clock that is three hours fast', () => {
  const order = buildOrder();
  const fastTime = new Date(CURRENT_TIME.getTime() + 3 * HOUR_MS);
  const [expense, receipt] = buildExpenseWithReceipt({
    orderId: order.id,
    spentAt: fastTime.toISOString(),
  });
  const values = {
    type: 'toll',
    amount: 150_000,
    note: null,
    spentAt: CURRENT_TIME.toISOString(),
    receiptPhotoId: receipt.id,
  } as const;
  const correction = { orderId: order.id, expenseId: expense.id, values };

  async function syncWithFastClock(...laterActions: DriverAction[]) {
    const phone = await startOfflinePhone([order]);
    jest.setSystemTime(fastTime);
    await phone.saveActions(order.id, expense, receipt, ...laterActions);
    jest.setSystemTime(CURRENT_TIME);
    await phone.reconnectNetwork();
    return phone;
  }

  it('is one correctable refusal with its latest values, also after an offline edit', async () => {
    const phone = await syncWithFastClock(
      buildAction('updateExpense', { ...values, expenseId: expense.id, amount: 90_000 }),
    );

    expect(selectRefusedExpenses(phone.getState(), order.id)).toMatchObject([
      {
        kind: 'createExpense',
        values: { amount: 90_000 },
        receipt: { id: receipt.id },
        failureCode: 'spent_at_out_of_range',
        canCorrect: true,
      },
    ]);
  });

  it('reaches the server with its receipt once the time is corrected', async () => {
    const phone = await syncWithFastClock();

    await phone.sync.correctExpense(correction);
    await advanceTime();

    expect(phone.server.getOrder(order.id).expenses).toMatchObject([
      { id: expense.id, spentAt: values.spentAt, receipt: { id: receipt.id } },
    ]);
    expect(phone.getItems()).toEqual([]);
  });

  it('queues only the new receipt when the correction replaces it', async () => {
    const newReceipt = buildReceiptAction(expense.id);
    const phone = await syncWithFastClock();

    await phone.sync.correctExpense({
      ...correction,
      values: { ...values, receiptPhotoId: newReceipt.id },
      newReceipt,
    });

    expect(phone.getItems()).toMatchObject([
      { action: { id: expense.id } },
      { action: { id: newReceipt.id } },
    ]);
  });

  it('stays refused when the correction cannot be written', async () => {
    const phone = await syncWithFastClock();
    phone.device.storage.setWritesFailing(true);

    await expect(phone.sync.correctExpense(correction)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(phone.describeItems()).toEqual([
      'createExpense spent_at_out_of_range',
      'addPhoto earlier_item_failed',
    ]);
  });

  it('is discarded with its receipt and its later changes', async () => {
    const phone = await syncWithFastClock(buildAction('deleteExpense', { expenseId: expense.id }));

    await phone.sync.discardRefusedExpense(expense.id);

    expect(phone.getItems()).toEqual([]);
  });
});
