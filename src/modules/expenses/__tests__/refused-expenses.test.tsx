import { HOUR_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { buildExpense, CURRENT_TIME } from '../../../../tests/builders/order.builders';
import {
  fillNewExpense,
  findExpenseRow,
  logExpense,
  openExpense,
} from '../../../../tests/support/expense-steps';
import { fillField, pressButton } from '../../../../tests/support/render-app';
import {
  deleteOpenExpense,
  editOpenExpense,
  pickSpentAt,
  renderExpenseList,
  setAirplaneMode,
  setUpFakeClock,
  takeReceiptPhoto,
} from './driver-steps';

/** Saves a toll at 12:00 by the phone's clock, and sends it at 09:00 by the server's. */
async function renderTollFromFastClock() {
  const phone = await renderExpenseList();
  await setAirplaneMode(phone.device, true);
  jest.setSystemTime(CURRENT_TIME.getTime() + 3 * HOUR_MS);
  await fillNewExpense('Toll', '150000');
  await fillField('Note (optional)', 'Trạm Phú Mỹ');
  await takeReceiptPhoto();
  await pressButton('Save expense');
  jest.setSystemTime(CURRENT_TIME);
  await setAirplaneMode(phone.device, false);
  return phone;
}

/** Returns a phone in airplane mode that shows a toll of 150,000 ₫, which the server has approved since. */
async function renderTollApprovedWhileOffline() {
  const expense = buildExpense({ amount: 150_000 });
  const phone = await renderExpenseList({ expenses: [expense] });
  await setAirplaneMode(phone.device, true);
  phone.server.reviewExpense(expense.id, 'approved');
  await openExpense('Toll');
  return phone;
}

setUpFakeClock();

describe('an expense refused because the clock of the phone is three hours fast', () => {
  it('stays visible with the reason, outside the total', async () => {
    await renderTollFromFastClock();

    expect(screen.getByText('150,000 ₫')).toBeOnTheScreen();
    expect(screen.getByText('Trạm Phú Mỹ')).toBeOnTheScreen();
    expect(screen.getByText(/Check the clock on this phone$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Order total, 0 ₫')).toBeOnTheScreen();
  });

  it('is resent with its receipt after the time is corrected', async () => {
    const { getServerExpenses } = await renderTollFromFastClock();

    await pressButton(/^Correct and resend/);
    await pickSpentAt('2027-01-08T08:55');
    await pressButton('Save and resend');

    expect(getServerExpenses()).toMatchObject([
      {
        amount: 150_000,
        note: 'Trạm Phú Mỹ',
        spentAt: '2027-01-08T01:55:00.000Z',
        receipt: { category: 'receipt' },
      },
    ]);
    expect(screen.queryByText('Failed')).not.toBeOnTheScreen();
  });

  it('is discarded after a confirmation', async () => {
    await renderTollFromFastClock();

    await pressButton('Discard Toll, 150,000 ₫');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'No expenses logged' })).toBeOnTheScreen();
    expect(screen.queryByText(/failed/i)).not.toBeOnTheScreen();
  });

  it('is kept when the confirmation is cancelled', async () => {
    await renderTollFromFastClock();

    await pressButton('Discard Toll, 150,000 ₫');
    await pressButton('Cancel');

    expect(screen.getByText('150,000 ₫')).toBeOnTheScreen();
  });
});

describe('an approval that comes before a queued change', () => {
  it('keeps the approved amount, and never shows the queued amount as approved', async () => {
    const { device } = await renderTollApprovedWhileOffline();

    await editOpenExpense('1500000');
    await setAirplaneMode(device, false);

    expect(await findExpenseRow('Toll')).toHaveTextContent(/150,000 ₫.*Approved/);
    expect(screen.getByLabelText('Order total, 150,000 ₫')).toBeOnTheScreen();
  });

  it('shows the refused edit with its reason, and offers no correction', async () => {
    const { device } = await renderTollApprovedWhileOffline();

    await editOpenExpense('1500000');
    await setAirplaneMode(device, false);

    expect(screen.getByText('1,500,000 ₫')).toBeOnTheScreen();
    expect(screen.getByText('Expense was already approved')).toBeOnTheScreen();
    expect(screen.queryByText('Correct and resend')).not.toBeOnTheScreen();
  });

  it('restores a deleted expense and says why', async () => {
    const { device } = await renderTollApprovedWhileOffline();

    await deleteOpenExpense();
    await setAirplaneMode(device, false);

    expect(await findExpenseRow('Toll')).toHaveTextContent(/Approved/);
    expect(screen.getByText('This expense was not deleted')).toBeOnTheScreen();
    expect(screen.getByText('Expense was already approved')).toBeOnTheScreen();
  });
});

describe('other refusals', () => {
  it('keeps an expense viewable when its order was cancelled while the driver was offline', async () => {
    const { device, server, order } = await renderExpenseList();
    await setAirplaneMode(device, true);
    await logExpense('Fuel', '1250000');

    server.cancelOrder(order.id);
    await setAirplaneMode(device, false);

    expect(screen.getByText('1,250,000 ₫')).toBeOnTheScreen();
    expect(screen.getByText('Order was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Correct and resend')).not.toBeOnTheScreen();
  });

  it('resends a refused edit with the values that the driver entered', async () => {
    const { server, getServerExpenses } = await renderExpenseList({
      expenses: [buildExpense({ amount: 150_000 })],
    });
    server.failRequests('spent_at_out_of_range', { route: 'PUT /expenses' });
    await openExpense('Toll');
    await editOpenExpense('180000');

    await pressButton(/^Correct and resend/);
    await pressButton('Save and resend');

    expect(getServerExpenses()).toMatchObject([{ amount: 180_000 }]);
  });

  it('lets a later edit stand when the edit before it is refused', async () => {
    const { server, device } = await renderExpenseList({
      expenses: [buildExpense({ amount: 150_000 })],
    });
    await setAirplaneMode(device, true);
    await openExpense('Toll');
    await editOpenExpense('160000');
    await openExpense('Toll');
    await editOpenExpense('170000');

    server.failRequests('spent_at_out_of_range', { route: 'PUT /expenses' });
    await setAirplaneMode(device, false);

    expect(screen.getByLabelText('Order total, 170,000 ₫')).toBeOnTheScreen();
    expect(screen.getByText('Your change was not saved')).toBeOnTheScreen();
    expect(screen.queryByText('Correct and resend')).not.toBeOnTheScreen();
  });
});
