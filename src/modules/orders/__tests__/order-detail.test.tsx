import type { Order } from '@kilopost/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildDeliveryStop,
  buildExpense,
  buildLeg,
  buildOrder,
  buildOrderInProgress,
  buildStop,
} from '../../../../tests/builders/order.builders';
import {
  fillField,
  openTab,
  pressButton,
  renderDriverApp,
} from '../../../../tests/support/render-app';
import { openOrder } from '../../../../tests/support/trip-steps';

const STORAGE_ERROR = /^Couldn't save on this phone/;

async function renderOrderDetail(order: Order) {
  const phone = await renderDriverApp([order]);
  await openOrder(order);
  return { ...phone, getServerOrder: () => phone.server.getOrder(order.id) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the customer and the cargo note', async () => {
  await renderOrderDetail(buildOrder({ customerName: 'Sao Mai', cargoNote: '64 tủ lạnh' }));

  expect(screen.getByText('Sao Mai')).toBeOnTheScreen();
  expect(screen.getByText('64 tủ lạnh')).toBeOnTheScreen();
});

describe('Accept', () => {
  it('accepts the order on the server', async () => {
    const { getServerOrder } = await renderOrderDetail(buildOrder({ status: 'assigned' }));

    await pressButton('Accept');

    await waitFor(() => expect(getServerOrder().status).toBe('accepted'));
  });

  it('works without signal, and marks the order as not synced', async () => {
    const { device } = await renderOrderDetail(buildOrder({ status: 'assigned' }));
    act(() => device.setAirplaneMode(true));

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Start leg 1' })).toBeEnabled();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  it('does not put Start leg under the second tap of a double tap', async () => {
    await renderOrderDetail(buildOrder({ status: 'assigned' }));

    await pressButton('Accept');
    await screen.findByText('Order accepted');

    expect(screen.queryByRole('button', { name: 'Start leg 1' })).not.toBeOnTheScreen();
  });

  it('leaves the order assigned when the storage write fails', async () => {
    const { device } = await renderOrderDetail(buildOrder({ status: 'assigned' }));
    device.storage.setWritesFailing(true);

    await pressButton('Accept');

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('Assigned')).toBeOnTheScreen();
    expect(screen.queryByText('Order accepted')).not.toBeOnTheScreen();
  });
});

describe('Reject', () => {
  async function submitRejection(reason: string) {
    await pressButton('Reject');
    await fillField('Reason', reason);
    await pressButton('Reject order');
  }

  it('refuses a blank reason', async () => {
    const { getServerOrder } = await renderOrderDetail(buildOrder({ status: 'assigned' }));

    await submitRejection('   ');

    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
    expect(getServerOrder().status).toBe('assigned');
  });

  it('sends the reason', async () => {
    const { getServerOrder } = await renderOrderDetail(buildOrder({ status: 'assigned' }));

    await submitRejection('Xe đang sửa');

    await waitFor(() =>
      expect(getServerOrder()).toMatchObject({ status: 'rejected', rejectReason: 'Xe đang sửa' }),
    );
  });

  it('keeps the reason when the storage write fails', async () => {
    const { device } = await renderOrderDetail(buildOrder({ status: 'assigned' }));
    device.storage.setWritesFailing(true);

    await submitRejection('Xe đang sửa');

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Xe đang sửa');
  });
});

describe('the main action', () => {
  it('starts the first leg of an accepted order', async () => {
    const { getServerOrder } = await renderOrderDetail(buildOrder({ status: 'accepted' }));

    await pressButton('Start leg 1');

    await waitFor(() => expect(getServerOrder().legs[0].status).toBe('in_progress'));
  });

  it('opens the first stop of the leg that it starts', async () => {
    const legs = [
      buildLeg({ status: 'completed', stops: [buildStop({ status: 'completed' })] }),
      buildLeg({ stops: [buildStop({ name: 'Kho Sóng Thần' }), buildDeliveryStop()] }),
    ];
    await renderOrderDetail(buildOrder({ status: 'in_progress', legs }));

    await pressButton('Start leg 2');

    expect(await screen.findByRole('heading', { name: 'Kho Sóng Thần' })).toBeOnTheScreen();
  });

  it('opens the first incomplete stop of a leg in progress', async () => {
    const stops = [buildStop({ status: 'completed' }), buildDeliveryStop({ name: 'Kho Biên Hòa' })];
    await renderOrderDetail(buildOrderInProgress(stops));

    await pressButton('Go to next stop');

    expect(await screen.findByRole('heading', { name: 'Kho Biên Hòa' })).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Order was cancelled'],
    ['rejected', 'You rejected this order'],
    ['completed', 'All stops are done'],
  ] as const)('is replaced by a notice on a %s order', async (status, expectedNotice) => {
    const order = buildOrder({ status });
    await renderDriverApp([order]);
    await openTab('Done');

    await openOrder(order);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept|Reject|Start leg|Go to/ })).toBeNull();
  });
});

describe('the Expenses tile', () => {
  it('shows the total without rejected expenses', async () => {
    const expenses = [
      buildExpense({ status: 'pending', amount: 150_000 }),
      buildExpense({ status: 'approved', amount: 1_000_000 }),
      buildExpense({ status: 'rejected', amount: 80_000 }),
    ];

    await renderOrderDetail(buildOrder({ expenses }));

    expect(screen.getByRole('button', { name: 'Expenses' })).toHaveTextContent(/1,150,000 ₫/);
  });

  it('is absent before the order is accepted', async () => {
    await renderOrderDetail(buildOrder({ status: 'assigned' }));

    expect(screen.getByRole('button', { name: 'Map' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Expenses' })).not.toBeOnTheScreen();
  });
});

it('shows an action that the server refused', async () => {
  const order = buildOrder({ status: 'assigned' });
  const { server } = await renderOrderDetail(order);
  server.cancelOrder(order.id);

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: '1 item failed' })).toHaveTextContent(
    /Order was cancelled/,
  );
});
