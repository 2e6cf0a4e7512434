import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildOrder,
  buildOrderInProgress,
  buildStop,
} from '../../../tests/builders/order.builders';
import { buildExpenseWithReceipt } from '../../../tests/builders/trip.builders';
import {
  installFakeClock,
  startOfflinePhone,
  startPhone,
  type SyncPhone,
} from '../../../tests/support/sync-phone';
import { selectOrderIdsInTab } from '../order.selectors';
import { selectFailedCount, selectIsRecordUnsynced, selectPendingCount } from '../outbox.selectors';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);
const [expense, receipt] = buildExpenseWithReceipt({ orderId: order.id });

describe('order tabs', () => {
  it('move an order as soon as its acceptance is queued', async () => {
    const newOrder = buildOrder({ status: 'assigned' });
    const phone = await startOfflinePhone([newOrder]);

    await phone.saveActions(newOrder.id, buildAction('acceptOrder', { orderId: newOrder.id }));

    expect(selectOrderIdsInTab(phone.getState(), 'active')).toEqual([newOrder.id]);
  });

  it('list the order in progress first, then the earliest', async () => {
    const laterOrder = buildOrder({ plannedDate: '2027-01-07' });
    const earlierOrder = buildOrder({ plannedDate: '2027-01-06' });

    const phone = await startPhone([laterOrder, earlierOrder, order]);

    expect(selectOrderIdsInTab(phone.getState(), 'active')).toEqual([
      order.id,
      earlierOrder.id,
      laterOrder.id,
    ]);
  });

  it('list the latest finished order first', async () => {
    const earlierOrder = buildOrder({ status: 'completed', plannedDate: '2027-01-06' });
    const laterOrder = buildOrder({ status: 'cancelled', plannedDate: '2027-01-07' });

    const phone = await startPhone([earlierOrder, laterOrder]);

    expect(selectOrderIdsInTab(phone.getState(), 'done')).toEqual([laterOrder.id, earlierOrder.id]);
  });
});

describe('a projected order keeps its identity', () => {
  const otherOrder = buildOrder();

  it.each([
    [
      'an action on another order',
      (phone: SyncPhone) =>
        phone.saveActions(otherOrder.id, buildAction('createExpense', { orderId: otherOrder.id })),
    ],
    ['another attempt of its own item', (phone: SyncPhone) => phone.sync.syncNow()],
    [
      'a refresh that changes another order',
      (phone: SyncPhone) => {
        phone.server.putOrder({ ...otherOrder, cargoNote: 'Changed' });
        return phone.sync.refreshOrders();
      },
    ],
  ])('through %s', async (_change, applyChange) => {
    const phone = await startPhone([order, otherOrder]);
    phone.server.failRequests('service_unavailable', { route: 'POST', count: Infinity });
    await phone.saveActions(order.id, expense);
    const projectedOrder = phone.getOrder(order.id);
    const orderIds = selectOrderIdsInTab(phone.getState(), 'active');

    await applyChange(phone);

    expect(phone.getOrder(order.id)).toBe(projectedOrder);
    expect(selectOrderIdsInTab(phone.getState(), 'active')).toBe(orderIds);
  });
});

describe('an expense and its receipt', () => {
  it.each([
    ['both are queued', 'service_unavailable', 'POST /expenses', 1, 0],
    ['only the receipt is queued', 'service_unavailable', 'POST /media', 1, 0],
    ['both have failed', 'spent_at_out_of_range', 'POST /expenses', 0, 1],
  ] as const)(
    'count as one item while %s',
    async (_state, fault, route, pendingCount, failedCount) => {
      const phone = await startPhone([order]);
      phone.server.failRequests(fault, { route });

      await phone.saveActions(order.id, expense, receipt);

      expect(selectPendingCount(phone.getState())).toBe(pendingCount);
      expect(selectFailedCount(phone.getState())).toBe(failedCount);
    },
  );

  it('are not synced until the receipt is', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable', { route: 'POST /media' });

    await phone.saveActions(order.id, expense, receipt);

    expect(selectIsRecordUnsynced(phone.getState(), expense.id)).toBe(true);
  });
});

it('marks a queued check-in as not synced, but not its stop', async () => {
  const checkIn = buildAction('createCheckIn', { stopId: stop.id });
  const phone = await startOfflinePhone([order]);

  await phone.saveActions(order.id, checkIn);

  expect(selectIsRecordUnsynced(phone.getState(), checkIn.id)).toBe(true);
  expect(selectIsRecordUnsynced(phone.getState(), stop.id)).toBe(false);
});
