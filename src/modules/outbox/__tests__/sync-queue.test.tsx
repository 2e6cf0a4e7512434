import { act, screen } from '@testing-library/react-native';
import { buildAction } from '../../../../tests/builders/action.builders';
import {
  buildDeliveryStop,
  buildExpense,
  buildOrderInProgress,
  offsetNorth,
} from '../../../../tests/builders/order.builders';
import { buildExpenseWithReceipt } from '../../../../tests/builders/trip.builders';
import {
  buildOutboxItem,
  createPhoneWithOutbox,
  openSyncQueue,
} from '../../../../tests/support/outbox-steps';
import { pressButton, renderApp } from '../../../../tests/support/render-app';
import { installFakeClock } from '../../../../tests/support/sync-phone';
import type { OutboxItem } from '../../../store/outbox-item';

installFakeClock();

const stop = buildDeliveryStop({ name: 'Nhà máy Tân Uyên' });
const order = buildOrderInProgress([stop], {
  code: 'TO-2027-0012',
  expenses: [buildExpense({ type: 'fuel', amount: 900_000 })],
});
const checkIn = buildAction('createCheckIn', { stopId: stop.id });
const photo = buildAction('addPhoto', { stopId: stop.id });

async function showQueue(phone: Awaited<ReturnType<typeof createPhoneWithOutbox>>) {
  await renderApp(phone.device);
  await openSyncQueue();
  return phone;
}

async function showQueueWith(...items: OutboxItem[]) {
  return showQueue(await createPhoneWithOutbox(order, items));
}

it('says that everything is synced when it is empty', async () => {
  await showQueueWith();

  expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
});

describe('queued items', () => {
  async function showQueueWithFault(fault: 'timeout' | 'login_page') {
    const phone = await createPhoneWithOutbox(order, [
      buildOutboxItem(order, photo),
      buildOutboxItem(order, checkIn),
    ]);
    const uploadFile = jest.spyOn(phone.device.services.fileUploader, 'uploadFile');
    phone.server.failRequests(fault, { route: 'POST' });
    return { ...(await showQueue(phone)), uploadFile };
  }

  it('show the progress of the first one while the others wait', async () => {
    const { uploadFile } = await showQueueWithFault('timeout');

    act(() => uploadFile.mock.calls[0][0].onProgress(108_000, 240_000));

    expect(screen.getByText('Sending, 45%')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('show the next attempt and why the last one failed', async () => {
    await showQueueWithFault('login_page');

    expect(screen.getByText('Next attempt at 09:00')).toBeOnTheScreen();
    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  });

  it('come with the advice to keep the app open', async () => {
    await showQueueWithFault('login_page');

    expect(screen.getByText('Keep Kilopost open to send')).toBeOnTheScreen();
  });

  it('are sent by "Sync now"', async () => {
    await showQueueWithFault('login_page');

    await pressButton('Sync now');

    expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
  });

  it('can be skipped after the fifth 500 response, with a confirmation', async () => {
    const phone = await createPhoneWithOutbox(order, [
      buildOutboxItem(order, checkIn, { serverErrorCount: 4 }),
    ]);
    phone.server.failRequests('internal_error', { route: 'POST' });
    await showQueue(phone);

    await pressButton('Skip this item');
    await pressButton('Skip');

    expect(screen.getByText('You skipped this item')).toBeOnTheScreen();
  });
});

describe('a failed item', () => {
  const cancellation = { failureCode: 'order_cancelled' } as const;

  it('shows its order, its time and its reason', async () => {
    await showQueueWith(buildOutboxItem(order, checkIn, cancellation));

    expect(screen.getByText('TO-2027-0012 · 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Order was cancelled')).toBeOnTheScreen();
  });

  it.each([
    [
      'Reject order',
      buildAction('rejectOrder', { orderId: order.id, reason: 'Flat tyre' }),
      'Gỗ Sông Xanh Flat tyre',
    ],
    [
      'Check-in',
      { ...checkIn, ...offsetNorth(stop, 800), note: 'Outer gate' },
      'Nhà máy Tân Uyên 800 m from the stop Outer gate',
    ],
    ['Photo: Cargo', { ...photo, caption: 'Torn wrap' }, 'Nhà máy Tân Uyên Torn wrap'],
    [
      'Signature',
      buildAction('saveSignature', { stopId: stop.id, recipientName: 'Bích', quantity: 18.5 }),
      'Nhà máy Tân Uyên Signed by Bích Delivered quantity: 18.5',
    ],
    [
      'New expense',
      buildAction('createExpense', { orderId: order.id, amount: 150_000, note: 'Long Phước' }),
      'Toll · 150,000 ₫ Spent today at 09:00 Long Phước',
    ],
    [
      'Delete expense',
      buildAction('deleteExpense', { expenseId: order.expenses[0].id }),
      'Fuel · 900,000 ₫ Spent today at 09:00',
    ],
  ])('shows the content of "%s"', async (title, action, expectedContent) => {
    await showQueueWith(buildOutboxItem(order, action, cancellation));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(expectedContent)).toBeOnTheScreen();
  });

  it('opens the receipt of an expense in the viewer', async () => {
    const [expense, receipt] = buildExpenseWithReceipt({ orderId: order.id });
    await showQueueWith(
      buildOutboxItem(order, expense, cancellation),
      buildOutboxItem(order, receipt, { ...cancellation, parentId: expense.actionId }),
    );

    await pressButton('View picture: Receipt');

    expect(screen.getByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  });

  it('leads to the expenses of its order when a correction can help', async () => {
    const expense = buildAction('createExpense', { orderId: order.id });
    await showQueueWith(buildOutboxItem(order, expense, { failureCode: 'spent_at_out_of_range' }));

    await pressButton('Open expenses');

    expect(screen.getByRole('button', { name: 'Add expense' })).toBeOnTheScreen();
  });

  it('is sent again by Retry', async () => {
    const { server } = await showQueueWith(
      buildOutboxItem(order, checkIn, { failureCode: 'skipped_by_driver' }),
    );

    await pressButton('Retry TO-2027-0012');

    expect(server.getOrder(order.id).legs[0].stops[0].checkIn?.id).toBe(checkIn.id);
  });

  it.each([
    { failureCode: 'order_cancelled' },
    { failureCode: 'expense_already_approved' },
    { failureCode: 'skipped_by_driver', isSuperseded: true },
  ] as const)('offers only Discard with %j', async failure => {
    const edit = buildAction('updateExpense', { expenseId: order.expenses[0].id });
    await showQueueWith(buildOutboxItem(order, edit, failure));

    expect(screen.getByRole('button', { name: 'Discard Edit expense' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Retry|^Open expenses/ })).toBeNull();
  });

  it.each([
    ['Discard', 0],
    ['Cancel', 1],
  ])('after "%s" in the discard confirmation is listed %i times', async (answer, expectedCount) => {
    await showQueueWith(buildOutboxItem(order, checkIn, cancellation));

    await pressButton('Discard Check-in');
    await pressButton(answer);

    expect(screen.queryAllByText('Check-in')).toHaveLength(expectedCount);
  });

  it('is discarded with the others of its order by "Discard all"', async () => {
    await showQueueWith(
      buildOutboxItem(order, checkIn, cancellation),
      buildOutboxItem(order, photo, cancellation),
    );

    await pressButton('Discard all');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
  });

  it('stays, with a message, when the discard cannot be written', async () => {
    const { device } = await showQueueWith(buildOutboxItem(order, checkIn, cancellation));
    device.storage.setWritesFailing(true);

    await pressButton('Discard Check-in');
    await pressButton('Discard');

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Check-in')).toBeOnTheScreen();
  });
});
