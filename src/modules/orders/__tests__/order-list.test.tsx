import type { OrderStatus } from '@kilopost/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildDeliveryStop,
  buildLeg,
  buildOrder,
  buildStop,
} from '../../../../tests/builders/order.builders';
import {
  createDriverPhone,
  openTab,
  pressButton,
  renderApp,
  renderDriverApp,
} from '../../../../tests/support/render-app';
import { openOrder } from '../../../../tests/support/trip-steps';
import * as orderCardModule from '../../../shared/components/orders/order-card.component';

function pullToRefresh() {
  return act(() => screen.getByTestId('order-list').props.refreshControl.props.onRefresh());
}

function listVisibleCodes() {
  return screen.getAllByText(/^TO-[\w-]+$/).map(element => element.props.children);
}

function buildOrdersWithStatuses(statuses: OrderStatus[]) {
  return statuses.map(status => buildOrder({ status, code: `TO-${status}` }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('tabs', () => {
  it.each([
    ['New', ['TO-assigned']],
    ['Active', ['TO-in_progress', 'TO-accepted']],
    ['Done', ['TO-rejected', 'TO-completed', 'TO-cancelled']],
  ])('%s lists %j', async (tab, expectedCodes) => {
    await renderDriverApp(
      buildOrdersWithStatuses([
        'assigned',
        'accepted',
        'in_progress',
        'completed',
        'rejected',
        'cancelled',
      ]),
    );

    await openTab(tab);

    expect(listVisibleCodes()).toEqual(expectedCodes);
  });

  it.each<[string, OrderStatus[]]>([
    ['Active', ['assigned', 'in_progress']],
    ['Active', ['accepted']],
    ['New', ['assigned', 'accepted']],
    ['New', []],
  ])('opens on %s with orders in the statuses %j', async (expectedTab, statuses) => {
    await renderDriverApp(buildOrdersWithStatuses(statuses));

    expect(await screen.findByRole('heading', { name: expectedTab })).toBeOnTheScreen();
  });

  it('counts the assigned orders on the New tab', async () => {
    await renderDriverApp(buildOrdersWithStatuses(['assigned', 'assigned', 'accepted']));

    expect(await screen.findByLabelText('New, 2')).toBeOnTheScreen();
  });

  it.each(['New', 'Active', 'Done'])('%s says so when the driver has no orders', async tab => {
    await renderDriverApp([]);

    await openTab(tab);

    expect(await screen.findByText('No orders assigned yet')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('show the code, status, first pickup, last delivery and planned date', async () => {
    const legs = [
      buildLeg({ stops: [buildStop({ name: 'Depot' }), buildDeliveryStop({ name: 'Factory' })] }),
      buildLeg({ stops: [buildStop({ name: 'Mill' }), buildDeliveryStop({ name: 'Port' })] }),
    ];
    await renderDriverApp([buildOrder({ code: 'TO-2020-0007', plannedDate: '2020-03-05', legs })]);

    const row = await screen.findByRole('button', { name: 'TO-2020-0007' });

    expect(row).toHaveTextContent(/Accepted.*Depot.*Port.*5 Mar 2020/);
  });

  it('stop saying "Today" after midnight in Vietnam', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:58:00+07:00'));
    await renderDriverApp([buildOrder({ plannedDate: '2027-01-08' })]);
    await screen.findByText('Today, 8 Jan');

    await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

    expect(screen.getByText('Yesterday, 8 Jan')).toBeOnTheScreen();
  });

  it('render again only for the order that changed', async () => {
    const orders = ['TO-1', 'TO-2', 'TO-3'].map(code => buildOrder({ code }));
    const orderCardSpy = jest.spyOn(orderCardModule, 'OrderCard');
    const { server } = await renderDriverApp(orders);
    await screen.findByText('TO-2');
    orderCardSpy.mockClear();

    server.putOrder({ ...orders[1], version: 2 });
    await pullToRefresh();

    expect(orderCardSpy.mock.calls.map(([props]) => props.order.code)).toEqual(['TO-2']);
  });
});

describe('loading', () => {
  it('refreshes an empty list on a pull', async () => {
    const { server } = await renderDriverApp([]);
    server.putOrder(buildOrder({ status: 'assigned', code: 'TO-1' }));

    await pullToRefresh();

    expect(listVisibleCodes()).toEqual(['TO-1']);
  });

  it('refreshes when a tab gains focus', async () => {
    const { server } = await renderDriverApp([]);
    await openTab('Profile');
    server.putOrder(buildOrder({ status: 'assigned', code: 'TO-1' }));

    await openTab('New');

    expect(await screen.findByText('TO-1')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first list arrives', async () => {
    const { server, device } = createDriverPhone([]);
    server.failRequests('timeout', { count: Infinity });

    await renderApp(device);

    const list = await screen.findByTestId('order-list');
    expect(within(list).getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the list on Retry after the first request failed', async () => {
    const { server, device } = createDriverPhone(buildOrdersWithStatuses(['assigned']));
    server.failRequests('internal_error', { count: Infinity });
    await renderApp(device);
    await screen.findByText('The server had a problem. Try again shortly');
    server.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('TO-assigned')).toBeOnTheScreen();
  });

  it('keeps the list, with a warning, when a refresh fails', async () => {
    const { server } = await renderDriverApp(buildOrdersWithStatuses(['assigned']));
    server.failRequests('internal_error');

    await pullToRefresh();

    expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
    expect(listVisibleCodes()).toEqual(['TO-assigned']);
  });

  it('shows the cached orders under the offline banner after a restart without signal', async () => {
    const { device } = await renderDriverApp(buildOrdersWithStatuses(['in_progress']));
    await screen.findByText('TO-in_progress');
    screen.unmount();
    device.setAirplaneMode(true);

    await renderApp(device);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(listVisibleCodes()).toEqual(['TO-in_progress']);
  });

  it('loads older orders at the end of the Done tab', async () => {
    await renderDriverApp(buildOrdersWithStatuses(Array(35).fill('completed')));
    await openTab('Done');
    await screen.findByText('Latest 30 orders');

    fireEvent(screen.getByTestId('order-list'), 'endReached');

    expect(await screen.findByText('35 orders')).toBeOnTheScreen();
  });
});

describe('a cancellation', () => {
  async function renderCancelledOrder() {
    const order = buildOrder({ code: 'TO-1', customerName: 'Gỗ Sông Xanh' });
    const { server } = await renderDriverApp([order]);
    await screen.findByText('TO-1');
    server.cancelOrder(order.id);
    await pullToRefresh();
  }

  it('is announced with the order code and the customer', async () => {
    await renderCancelledOrder();

    expect(screen.getByRole('button', { name: 'Order was cancelled' })).toHaveTextContent(
      /TO-1 for Gỗ Sông Xanh/,
    );
  });

  it('is no longer announced after Dismiss', async () => {
    await renderCancelledOrder();

    await pressButton('Dismiss');

    expect(screen.queryByText('Order was cancelled')).not.toBeOnTheScreen();
  });

  it('that refuses a queued action is shown as a failure on that order', async () => {
    const order = buildOrder({ status: 'assigned' });
    const { server } = await renderDriverApp([order]);
    await openOrder(order);
    server.cancelOrder(order.id);
    await pressButton('Accept');
    await pressButton('Back');

    await openTab('Done');

    const row = await screen.findByRole('button', { name: order.code });
    expect(await within(row).findByText('1 item failed')).toBeOnTheScreen();
  });
});
