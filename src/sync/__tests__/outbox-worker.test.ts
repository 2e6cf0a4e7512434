import { HOUR_MS, MINUTE_MS } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildExpense,
  buildOrder,
  buildOrderInProgress,
  buildStop,
} from '../../../tests/builders/order.builders';
import { buildExpenseWithReceipt, buildStopActions } from '../../../tests/builders/trip.builders';
import {
  advanceTime,
  installFakeClock,
  listWriteRequests,
  startOfflinePhone,
  startPhone,
  type SyncPhone,
} from '../../../tests/support/sync-phone';
import { selectItemWorkerStatus } from '../../store/sync-status.slice';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);
const checkIn = buildAction('createCheckIn', { stopId: stop.id });
const expense = buildAction('createExpense', { orderId: order.id });

function reportReconnect({ device }: SyncPhone) {
  device.reportConnectivity(false);
  device.reportConnectivity(true);
}

describe('sending order', () => {
  it('sends items first in, first out', async () => {
    const phone = await startOfflinePhone([order]);
    await phone.saveActions(order.id, expense, ...buildStopActions(stop));

    await phone.reconnectNetwork();

    expect(listWriteRequests(phone.server)).toEqual([
      'POST /expenses',
      'POST /checkins',
      'POST /media',
      `POST /stops/${stop.id}/complete`,
    ]);
  });

  it('uploads a receipt only after its expense is acknowledged', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, ...buildExpenseWithReceipt({ orderId: order.id }));

    await advanceTime(5_000);

    expect(phone.server.requestLog).toEqual(['POST /expenses', 'POST /expenses', 'POST /media']);
  });

  it('drains 500 items without waiting for a timer', async () => {
    const editedOrder = buildOrder({ expenses: [buildExpense()] });
    const edit = buildAction('updateExpense', { expenseId: editedOrder.expenses[0].id });
    const phone = await startOfflinePhone([editedOrder]);
    await phone.saveActions(editedOrder.id, ...Array(500).fill(edit));

    phone.device.setAirplaneMode(false);
    await phone.sync.syncNow();

    expect(phone.server.getOrder(editedOrder.id).expenses[0].version).toBe(501);
  });
});

describe('backoff', () => {
  it('retries after 5 s, 30 s, 2 min, 10 min, and then every 10 min', async () => {
    const phone = await startPhone([order]);
    const attemptTimes: number[] = [];
    jest.spyOn(phone.device.services.fileUploader, 'uploadFile').mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new Error('connection was reset');
    });
    await phone.saveActions(order.id, buildAction('addPhoto', { stopId: stop.id }));

    await advanceTime(35 * MINUTE_MS);

    const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delaysMs).toEqual([5_000, 30_000, 120_000, 600_000, 600_000, 600_000]);
  });

  it('starts at 5 s again for the next item', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable', { route: 'POST /checkins', count: 2 });
    phone.server.failRequests('service_unavailable', { route: 'POST /expenses' });
    await phone.saveActions(order.id, checkIn, expense);

    await advanceTime(5_000 + 30_000 + 5_000);

    expect(phone.getItems()).toEqual([]);
  });

  it('publishes the time of the next attempt', async () => {
    const phone = await startOfflinePhone([order]);

    await phone.saveActions(order.id, checkIn);

    expect(selectItemWorkerStatus(phone.getState(), phone.getItems()[0].id)).toMatchObject({
      nextAttemptAt: '2027-01-08T02:00:05.000Z',
    });
  });

  it.each([
    ['a reconnect', reportReconnect],
    ['the return to the foreground', (phone: SyncPhone) => phone.device.setForeground(true)],
    ['"Sync now"', (phone: SyncPhone) => void phone.sync.syncNow()],
  ])('skips the delay on %s', async (_trigger, fireTrigger) => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, checkIn);

    fireTrigger(phone);
    await advanceTime();

    expect(phone.getItems()).toEqual([]);
  });

  it('skips the delay when a refresh reaches the server again', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('login_page', { count: 2 });
    await phone.saveActions(order.id, checkIn);
    await phone.sync.refreshOrders();

    await phone.sync.refreshOrders();
    await advanceTime();

    expect(phone.getItems()).toEqual([]);
  });

  it('keeps the delay when another action is saved', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, checkIn);

    await phone.saveActions(order.id, expense);

    expect(phone.server.requestLog).toEqual(['POST /checkins']);
  });

  it('retries without a delay when the phone reconnected during the failed request', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('timeout');
    await phone.saveActions(order.id, checkIn);

    reportReconnect(phone);
    await advanceTime(10_000);

    expect(phone.getItems()).toEqual([]);
  });

  it('retries on time when the clock moves back three hours', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, checkIn);

    jest.setSystemTime(Date.now() - 3 * HOUR_MS);
    await advanceTime(5_000);

    expect(phone.getItems()).toEqual([]);
  });

  it('has one request in flight when the timer, a reconnect and "Sync now" coincide', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('service_unavailable');
    await phone.saveActions(order.id, checkIn);
    phone.server.failRequests('timeout');
    phone.server.requestLog.length = 0;

    jest.advanceTimersByTime(5_000);
    reportReconnect(phone);
    void phone.sync.syncNow();
    await advanceTime();

    expect(listWriteRequests(phone.server)).toEqual(['POST /checkins']);
  });
});

describe('responses', () => {
  it.each([
    ['internal_error', 'internal_error'],
    ['service_unavailable', 'service_unavailable'],
    ['timeout', 'network_unreachable'],
    ['lost_response', 'network_unreachable'],
    ['login_page', 'network_unreachable'],
  ] as const)('keeps the item queued after %s', async (fault, lastError) => {
    const phone = await startPhone([order]);
    phone.server.failRequests(fault, { count: Infinity });

    await phone.saveActions(order.id, checkIn);
    await advanceTime(10_000);

    expect(phone.describeItems()).toEqual(['createCheckIn queued']);
    expect(phone.getItems()[0].lastError).toBe(lastError);
  });

  it.each([
    'validation_failed',
    'invalid_order_status',
    'not_found',
    'order_cancelled',
    'payload_too_large',
  ] as const)('fails the item after %s and does not send it again', async errorCode => {
    const phone = await startPhone([order]);
    phone.server.failRequests(errorCode);

    await phone.saveActions(order.id, checkIn);
    await phone.sync.syncNow();

    expect(phone.describeItems()).toEqual([`createCheckIn ${errorCode}`]);
  });

  it('keeps the item queued when the response echoes another actionId', async () => {
    const phone = await startPhone([order]);
    const body = { actionId: expense.actionId, serverTime: order.updatedAt, order };
    jest
      .spyOn(phone.server, 'handleRequest')
      .mockResolvedValue({ status: 200, bodyText: JSON.stringify(body) });

    await phone.saveActions(order.id, checkIn);

    expect(phone.describeItems()).toEqual(['createCheckIn queued']);
  });

  it('reports an unexpected error and keeps the item queued', async () => {
    const phone = await startPhone([order]);
    const error = new Error('stat failed');
    jest.spyOn(phone.device.services.fileStorage, 'hasFile').mockRejectedValue(error);

    await phone.saveActions(order.id, buildAction('addPhoto', { stopId: stop.id }));

    expect(phone.device.reportedErrors).toEqual([error]);
    expect(phone.describeItems()).toEqual(['addPhoto queued']);
  });
});

describe('skipping', () => {
  it.each([
    ['five 500 responses', 'internal_error', 13, ['createCheckIn skipped_by_driver']],
    ['four 500 responses', 'internal_error', 12, ['createCheckIn queued', 'createExpense queued']],
    [
      'five 503 responses',
      'service_unavailable',
      13,
      ['createCheckIn queued', 'createExpense queued'],
    ],
  ] as const)(
    'is allowed only after five 500 responses: %s',
    async (_case, fault, minuteCount, expectedItems) => {
      const phone = await startPhone([order]);
      phone.server.failRequests(fault, { route: 'POST /checkins', count: Infinity });
      await phone.saveActions(order.id, checkIn, expense);
      await advanceTime(minuteCount * MINUTE_MS);

      await phone.sync.skipItem(phone.getItems()[0].id);
      await advanceTime();

      expect(phone.describeItems()).toEqual(expectedItems);
    },
  );
});
