import { HOUR_MS } from '@kilopost/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildExpense, CURRENT_TIME } from '../../../../tests/builders/order.builders';
import {
  fillNewExpense,
  findExpenseRow,
  logExpense,
  openExpense,
  openExpenseList,
} from '../../../../tests/support/expense-steps';
import { fillField, flushUpdates, pressButton } from '../../../../tests/support/render-app';
import {
  deleteOpenExpense,
  editOpenExpense,
  renderExpenseList,
  restartApp,
  setAirplaneMode,
  setUpFakeClock,
} from './driver-steps';

const FIRST_RETRY_DELAY_MS = 5000;
const STORAGE_ERROR_MESSAGE = "Couldn't save on this phone. Free up some space and try again";

async function advanceToFirstRetry() {
  await act(() => jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS));
}

/** Returns a phone in airplane mode, on which a toll of 150,000 ₫ is queued. */
async function renderQueuedToll() {
  const phone = await renderExpenseList();
  await setAirplaneMode(phone.device, true);
  await logExpense('Toll', '150000');
  return phone;
}

setUpFakeClock();

describe('an expense saved without signal', () => {
  it('is totalled and marked as not synced', async () => {
    await renderQueuedToll();

    expect(await findExpenseRow('Toll')).toHaveTextContent(/Not synced/);
    expect(screen.getByLabelText('Order total, 150,000 ₫')).toBeOnTheScreen();
  });

  it('loses the mark once it is sent', async () => {
    const { device } = await renderQueuedToll();

    await setAirplaneMode(device, false);

    expect(await findExpenseRow('Toll')).not.toHaveTextContent(/Not synced/);
  });

  it('is still listed after the app is killed', async () => {
    const { device, order } = await renderQueuedToll();

    await restartApp(device);
    await openExpenseList(order);

    expect(await findExpenseRow('Toll')).toHaveTextContent(/Not synced/);
  });

  it('keeps its time when it is sent five hours later', async () => {
    const { device, getServerExpenses } = await renderQueuedToll();

    jest.setSystemTime(CURRENT_TIME.getTime() + 5 * HOUR_MS);
    await setAirplaneMode(device, false);

    expect(getServerExpenses()[0].spentAt).toMatch(/^2027-01-08T02:00/);
  });

  it('can be edited before it is sent', async () => {
    const { device, getServerExpenses } = await renderQueuedToll();

    await openExpense('Toll');
    await editOpenExpense('180000');
    await setAirplaneMode(device, false);

    expect(getServerExpenses()).toMatchObject([{ amount: 180_000 }]);
  });

  it('can be deleted before it is sent', async () => {
    const { device, getServerExpenses } = await renderQueuedToll();

    await openExpense('Toll');
    await deleteOpenExpense();
    await setAirplaneMode(device, false);

    expect(screen.getByRole('heading', { name: 'No expenses logged' })).toBeOnTheScreen();
    expect(getServerExpenses()).toEqual([]);
  });
});

describe('a request that the server commits but whose response is lost', () => {
  it('creates one expense', async () => {
    const { server, getServerExpenses } = await renderExpenseList();
    server.failRequests('lost_response', { route: 'POST /expenses' });

    await logExpense('Toll', '150000');
    await advanceToFirstRetry();

    expect(await findExpenseRow('Toll')).not.toHaveTextContent(/Not synced/);
    expect(getServerExpenses()).toHaveLength(1);
  });

  it('is shown and totalled once when a refresh returns it before the retry', async () => {
    const { server, device } = await renderExpenseList();
    server.failRequests('lost_response', { route: 'POST /expenses', count: Infinity });
    await logExpense('Toll', '150000');

    await act(async () => device.setForeground(true));

    expect(await findExpenseRow('Toll')).toHaveTextContent(/Not synced/);
    expect(screen.getByLabelText('Order total, 150,000 ₫')).toBeOnTheScreen();
  });

  it('does not lose an edit that is made before the retry', async () => {
    const { server, getServerExpenses } = await renderExpenseList();
    server.failRequests('lost_response', { route: 'POST /expenses' });
    await logExpense('Toll', '150000');

    await openExpense('Toll');
    await editOpenExpense('180000');
    await advanceToFirstRetry();

    expect(getServerExpenses()).toMatchObject([{ amount: 180_000 }]);
  });

  it('completes a deletion without a failed item', async () => {
    const { server } = await renderExpenseList({ expenses: [buildExpense()] });
    server.failRequests('lost_response', { route: 'DELETE /expenses' });

    await openExpense('Toll');
    await deleteOpenExpense();
    await advanceToFirstRetry();

    expect(server.requestLog.filter(route => route.startsWith('DELETE'))).toHaveLength(2);
    expect(screen.queryByText(/failed/i)).not.toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('saves one expense when Save is tapped twice', async () => {
    const { getServerExpenses } = await renderExpenseList();
    await fillNewExpense('Toll', '150000');
    const saveButton = screen.getByRole('button', { name: 'Save expense' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(getServerExpenses()).toHaveLength(1);
    expect(screen.getByLabelText('Order total, 150,000 ₫')).toBeOnTheScreen();
  });

  it('keeps its values and sends nothing when the storage write fails', async () => {
    const { device, server } = await renderExpenseList();
    device.storage.setWritesFailing(true);

    await logExpense('Toll', '150000');

    expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Expense saved')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150000');
    expect(server.requestLog).not.toContain('POST /expenses');
  });

  it('saves on the next attempt after a failed storage write', async () => {
    const { device, getServerExpenses } = await renderExpenseList();
    device.storage.setWritesFailing(true);
    await logExpense('Toll', '150000');

    device.storage.setWritesFailing(false);
    await pressButton('Save expense');

    expect(getServerExpenses()).toMatchObject([{ type: 'toll', amount: 150_000 }]);
  });

  it('asks before it closes with unsaved values', async () => {
    await renderExpenseList();
    await fillNewExpense('Toll', '150000');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150000');
  });

  it('closes without a question when nothing was entered', async () => {
    await renderExpenseList();
    await pressButton('Add expense');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'No expenses logged' })).toBeOnTheScreen();
  });

  it('keeps the version when an edit changes nothing', async () => {
    const { getServerExpenses } = await renderExpenseList({
      expenses: [buildExpense({ version: 1 })],
    });
    await openExpense('Toll');

    await pressButton('Edit');
    await pressButton('Save expense');

    expect(getServerExpenses()).toMatchObject([{ version: 1 }]);
  });

  it('refuses to save when the approval arrives while it is open', async () => {
    const expense = buildExpense();
    const { server, device } = await renderExpenseList({ expenses: [expense] });
    await openExpense('Toll');
    await pressButton('Edit');
    await fillField('Amount', '180000');
    server.reviewExpense(expense.id, 'approved');
    await act(async () => device.setForeground(true));

    await pressButton('Save expense');

    expect(screen.getByText('Expense was already approved')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the expense when the confirmation is cancelled', async () => {
    const { getServerExpenses } = await renderExpenseList({ expenses: [buildExpense()] });
    await openExpense('Toll');

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(getServerExpenses()).toHaveLength(1);
  });

  it('reports a failed storage write', async () => {
    const { device } = await renderExpenseList({ expenses: [buildExpense()] });
    await openExpense('Toll');
    device.storage.setWritesFailing(true);

    await deleteOpenExpense();

    expect(screen.getByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});
