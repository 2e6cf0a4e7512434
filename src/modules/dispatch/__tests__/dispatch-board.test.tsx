import { addDays, getVietnamDayStart, toVietnamDate } from '@kilopost/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCheckIn, createDraft, createExpense, rejectOrder } from '../../../../dev/api-client';
import { offsetNorth } from '../../../../tests/builders/order.builders';
import { createDispatcher, createDriver } from '../../../../tests/support/api-accounts';
import {
  buildOrderFields,
  createAssignedOrder,
  createStartedOrder,
  createTestUsers,
} from '../../../../tests/support/api-orders';
import { pullToRefresh } from '../../../../tests/support/dispatch-steps';
import { failNextRequest } from '../../../../tests/support/network-faults';
import { openPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton, pressControl } from '../../../../tests/support/render-app';

const api = setUpRealApi({ isResetBeforeEachTest: true });

function listCustomerNames() {
  return screen.queryAllByText(/^Công ty /).map(text => text.props.children);
}

describe('filters', () => {
  const nextWeek = addDays(toVietnamDate(new Date()), 7);

  beforeEach(async () => {
    const { dispatcher } = await createTestUsers(api);
    const driver = await createDriver(api, {
      fullName: 'Lê Minh Tuấn',
      vehiclePlate: '50H-119.32',
    });
    await createAssignedOrder({ dispatcher, driver }, { customerName: 'Công ty Gỗ Xanh' });
    await createDraft(
      dispatcher,
      buildOrderFields({ customerName: 'Công ty Đất Lành', plannedDate: nextWeek }),
    );
    await openPhone(dispatcher);
    await screen.findByText('Công ty Gỗ Xanh');
  });

  it('opens with every order, the latest planned date first', () => {
    expect(listCustomerNames()).toEqual(['Công ty Đất Lành', 'Công ty Gỗ Xanh']);
  });

  it('filters by status', async () => {
    await pressControl('radio', 'Assigned');

    await waitFor(() => expect(listCustomerNames()).toEqual(['Công ty Gỗ Xanh']));
  });

  it('filters by driver', async () => {
    await pressButton('All drivers');
    await pressControl('radio', 'Lê Minh Tuấn');

    await waitFor(() => expect(listCustomerNames()).toEqual(['Công ty Gỗ Xanh']));
  });

  it.each(['le minh', '50h11932'])('finds a driver by the search text %j', async searchText => {
    await pressButton('All drivers');

    await fillField('Search by name or plate', searchText);

    expect(screen.getByRole('radio')).toHaveTextContent(/Lê Minh Tuấn/);
  });

  it('filters by a date from the picker', async () => {
    await pressButton('Any date');
    await pressControl('radio', 'Choose a date');
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', getVietnamDayStart(nextWeek));

    await waitFor(() => expect(listCustomerNames()).toEqual(['Công ty Đất Lành']));
  });

  it('searches without regard to case and diacritics', async () => {
    await pressButton('Search orders');
    await fillField('Order code or customer', ' DAT lanh ');

    await waitFor(() => expect(listCustomerNames()).toEqual(['Công ty Đất Lành']));
  });

  it('offers to clear filters that match nothing', async () => {
    await pressControl('radio', 'Cancelled');

    await pressButton('Clear filters');

    await waitFor(() => expect(listCustomerNames()).toHaveLength(2));
  });
});

describe('a card', () => {
  it('shows the rejection reason', async () => {
    const { dispatcher, driver, order } = await createAssignedOrder(await createTestUsers(api));
    await rejectOrder(driver, order.id, { reason: 'Truck is in the garage' });

    await openPhone(dispatcher);

    expect(await screen.findByText('Truck is in the garage')).toBeOnTheScreen();
  });

  it('flags an out-of-range check-in and the expenses to review', async () => {
    const { dispatcher, driver, order, pickup } = await createStartedOrder(
      await createTestUsers(api),
    );
    await createCheckIn(driver, pickup, { ...offsetNorth(pickup, 800), note: 'Outer gate' });
    await createExpense(driver, order.id);

    await openPhone(dispatcher);

    expect(await screen.findByText('Out of range')).toBeOnTheScreen();
    expect(screen.getByText('1 expense to review')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  it('appends the next page at the end of the list', async () => {
    const dispatcher = await createDispatcher(api);
    await Promise.all(
      Array.from({ length: 26 }, () => createDraft(dispatcher, buildOrderFields())),
    );
    await openPhone(dispatcher);
    await waitFor(() => expect(screen.getByTestId('paged-list').props.data).toHaveLength(25));

    fireEvent(screen.getByTestId('paged-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('paged-list').props.data).toHaveLength(26));
  });

  it('polls for new orders', async () => {
    const dispatcher = await createDispatcher(api);
    await openPhone(dispatcher);
    await screen.findByText('No orders yet');

    const { order } = await createDraft(dispatcher, buildOrderFields());

    expect(
      await screen.findByText(order.code, {}, { timeout: 60_000, interval: 500 }),
    ).toBeOnTheScreen();
  });

  it('loads on Retry after the server was unreachable', async () => {
    const { dispatcher, order } = await createAssignedOrder(await createTestUsers(api));
    failNextRequest(/^GET \/orders$/, 'lost_request');
    await openPhone(dispatcher);
    await screen.findByText(/^This screen needs a connection/);

    await pressButton('Retry');

    expect(await screen.findByText(order.code)).toBeOnTheScreen();
  });

  it('keeps the orders, under a notice, when a refresh fails', async () => {
    const { dispatcher, order } = await createAssignedOrder(await createTestUsers(api));
    const device = await openPhone(dispatcher);
    await screen.findByText(order.code);
    device.setAirplaneMode(true);

    await pullToRefresh('paged-list');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByText(order.code)).toBeOnTheScreen();
  });
});
