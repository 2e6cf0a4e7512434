import { MINUTE_MS } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import { buildOrder, DRIVER_ID } from '../../../tests/builders/order.builders';
import {
  advanceTime,
  delayNextResponse,
  installFakeClock,
  restartApp,
  startPhone,
} from '../../../tests/support/sync-phone';
import { selectLastSyncedAt } from '../../store/activity.slice';
import {
  selectCancellationNoticeOrderIds,
  selectOrderIdsInTab,
  selectOrderListStatus,
} from '../../store/order.selectors';

installFakeClock();

const order = buildOrder({ status: 'assigned' });
const acceptance = buildAction('acceptOrder', { orderId: order.id });

describe('refresh', () => {
  it.each([
    ['foreground', true, 3],
    ['background', false, 0],
  ])(
    'runs every minute only in the foreground: %s',
    async (_state, isForeground, expectedCount) => {
      const phone = await startPhone([order]);
      phone.device.setForeground(isForeground);
      await advanceTime();
      phone.server.requestLog.length = 0;

      await advanceTime(3 * MINUTE_MS);

      expect(phone.server.requestLog).toHaveLength(expectedCount);
    },
  );

  it('sends the ETag, so that an unchanged list is a 304', async () => {
    const phone = await startPhone([order]);
    const handleRequest = jest.spyOn(phone.server, 'handleRequest');

    await phone.sync.refreshOrders();

    await expect(handleRequest.mock.results[0].value).resolves.toMatchObject({ status: 304 });
    expect(selectOrderListStatus(phone.getState()).errorCode).toBeNull();
  });

  it('keeps the list when a Wi-Fi login page answers', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('login_page');

    await phone.sync.refreshOrders();

    expect(selectOrderIdsInTab(phone.getState(), 'new')).toEqual([order.id]);
    expect(selectOrderListStatus(phone.getState()).errorCode).toBe('network_unreachable');
  });

  it('keeps the order of a write response when an older list arrives after it', async () => {
    const phone = await startPhone([order]);
    phone.server.putOrder(buildOrder());
    delayNextResponse(phone.server, 5_000);
    void phone.sync.refreshOrders();
    await advanceTime();

    await phone.saveActions(order.id, acceptance);
    await advanceTime(5_000);

    expect(phone.getOrder(order.id)?.status).toBe('accepted');
  });

  it('ignores the response to an earlier list request', async () => {
    const phone = await startPhone([]);
    phone.server.putOrder(buildOrder());
    delayNextResponse(phone.server, 5_000);
    void phone.sync.refreshOrders();
    await advanceTime();

    phone.server.putOrder(order);
    await phone.sync.refreshOrders();
    await advanceTime(5_000);

    expect(selectOrderIdsInTab(phone.getState(), 'new')).toEqual([order.id]);
  });

  it('does not advance the last sync time while an item is queued', async () => {
    const phone = await startPhone([order]);
    await advanceTime(MINUTE_MS);
    phone.server.failRequests('service_unavailable', { route: 'POST', count: Infinity });
    await phone.saveActions(order.id, acceptance);

    await advanceTime(MINUTE_MS);

    expect(selectLastSyncedAt(phone.getState())).toBe('2027-01-08T02:01:00.000Z');
  });
});

describe('older orders', () => {
  const finishedOrders = Array.from({ length: 35 }, () => buildOrder({ status: 'completed' }));
  const oldestOrderId = finishedOrders[34].id;

  async function startPhoneWithOlderPage() {
    const phone = await startPhone(finishedOrders);
    await phone.sync.loadOlderOrders();
    return phone;
  }

  it('are appended by one request, however often the list asks', async () => {
    const phone = await startPhone(finishedOrders);

    await Promise.all([phone.sync.loadOlderOrders(), phone.sync.loadOlderOrders()]);
    await phone.sync.loadOlderOrders();

    expect(selectOrderIdsInTab(phone.getState(), 'done')).toHaveLength(35);
    expect(phone.server.requestLog).toEqual(['GET /orders']);
  });

  it('stay through a refresh', async () => {
    const phone = await startPhoneWithOlderPage();

    phone.server.putOrder(order);
    await phone.sync.refreshOrders();

    expect(selectOrderIdsInTab(phone.getState(), 'done')).toHaveLength(35);
  });

  it('leave the store and the disk at the next app start', async () => {
    const phone = await restartApp(await startPhoneWithOlderPage());

    expect(selectOrderIdsInTab(phone.getState(), 'done')).toHaveLength(30);
    expect(phone.device.storage.values.has(`persist:${DRIVER_ID}:order:${oldestOrderId}`)).toBe(
      false,
    );
  });

  it('stay at the next app start if the outbox names them', async () => {
    const phone = await startPhoneWithOlderPage();
    phone.server.failRequests('spent_at_out_of_range');
    await phone.saveActions(
      oldestOrderId,
      buildAction('createExpense', { orderId: oldestOrderId }),
    );

    const restartedPhone = await restartApp(phone);

    expect(restartedPhone.getOrder(oldestOrderId)).toBeDefined();
  });
});

describe('a cancellation notice', () => {
  async function startPhoneWithNotice() {
    const phone = await startPhone([order, buildOrder({ status: 'cancelled' })]);
    phone.server.cancelOrder(order.id);
    await advanceTime(MINUTE_MS);
    return phone;
  }

  it('is kept across a restart, only for an order that the driver had seen open', async () => {
    const phone = await restartApp(await startPhoneWithNotice());

    expect(selectCancellationNoticeOrderIds(phone.getState())).toEqual([order.id]);
  });

  it('does not return after its dismissal', async () => {
    const phone = await startPhoneWithNotice();
    phone.sync.dismissCancellationNotice(order.id);
    await advanceTime();

    const restartedPhone = await restartApp(phone);

    expect(selectCancellationNoticeOrderIds(restartedPhone.getState())).toEqual([]);
  });
});
