import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approveExpense } from '../../../../dev/api-client';
import { createDriver } from '../../../../tests/support/api-accounts';
import {
  createAcceptedOrder,
  createTestUsers,
  type TestOrder,
} from '../../../../tests/support/api-orders';
import { findExpenseRow } from '../../../../tests/support/expense-steps';
import { openPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { pressButton, pressControl } from '../../../../tests/support/render-app';
import { addExpense, openExpenseQueue } from './dispatcher-steps';

const api = setUpRealApi({ isResetBeforeEachTest: true });
let testOrder: TestOrder;

beforeEach(async () => {
  testOrder = await createAcceptedOrder(await createTestUsers(api));
});

async function createOrderOfSecondDriver() {
  const driver = await createDriver(api, { fullName: 'Lê Minh Tuấn' });
  return createAcceptedOrder({ ...testOrder, driver });
}

describe('the Expenses tab', () => {
  it('counts only pending expenses in its badge', async () => {
    await addExpense(testOrder);
    await addExpense(testOrder);
    await approveExpense(testOrder.dispatcher, await addExpense(testOrder));

    await openPhone(testOrder.dispatcher);

    expect(await screen.findByLabelText('Expenses, 2')).toBeOnTheScreen();
  });

  it('says when there is nothing to review', async () => {
    await openExpenseQueue(testOrder);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it('lists the pending expenses of all orders, oldest first', async () => {
    await addExpense(testOrder, { type: 'toll', minutesAgo: 20 });
    await addExpense(testOrder, { type: 'meal', minutesAgo: 10 });
    await addExpense(await createOrderOfSecondDriver(), { type: 'fuel', minutesAgo: 30 });

    await openExpenseQueue(testOrder);

    const types = await screen.findAllByText(/^(Fuel|Toll|Meal)$/);
    expect(types.map(type => type.props.children)).toEqual(['Fuel', 'Toll', 'Meal']);
  });

  it('filters the list and its total by status', async () => {
    await addExpense(testOrder, { type: 'toll' });
    const fuel = await addExpense(testOrder, { type: 'fuel', amount: 1_250_000 });
    await approveExpense(testOrder.dispatcher, fuel);
    await openExpenseQueue(testOrder);

    await pressControl('radio', 'Approved');

    expect(await findExpenseRow('Fuel')).toBeOnTheScreen();
    expect(screen.getByRole('summary')).toHaveTextContent(/1 expense.*1,250,000 ₫/);
  });

  it('filters the list and its total by driver', async () => {
    await addExpense(testOrder, { type: 'toll' });
    await addExpense(await createOrderOfSecondDriver(), { type: 'meal', amount: 60_000 });
    await openExpenseQueue(testOrder);

    await pressButton('All drivers');
    await pressControl('radio', /Lê Minh Tuấn/);

    expect(await findExpenseRow('Meal')).toBeOnTheScreen();
    expect(screen.getByRole('summary')).toHaveTextContent(/1 expense.*60,000 ₫/);
  });

  it('flags the same toll on two orders as a possible duplicate', async () => {
    const { spentAt } = await addExpense(testOrder);
    await addExpense(await createAcceptedOrder(testOrder), { spentAt });

    await openExpenseQueue(testOrder);

    expect(await screen.findAllByText('Possible duplicate')).toHaveLength(2);
  });

  it.each([
    ['No receipt', null],
    ['Receipt not received yet', randomUUID()],
  ])('shows the flag "%s"', async (flag, receiptPhotoId) => {
    await addExpense(testOrder, { receiptPhotoId });

    await openExpenseQueue(testOrder);

    expect(await screen.findByText(flag)).toBeOnTheScreen();
  });
});

describe('a queue of 26 expenses', () => {
  beforeEach(async () => {
    for (let count = 0; count < 26; count++) await addExpense(testOrder, { amount: 1000 });
  });

  it('totals all of them on the first page', async () => {
    await openExpenseQueue(testOrder);

    expect(await screen.findByRole('summary')).toHaveTextContent(/26 expenses.*26,000 ₫/);
  });

  it('loads the last one at the end of the list', async () => {
    await openExpenseQueue(testOrder);
    await screen.findByRole('summary');

    fireEvent(screen.getByTestId('paged-list'), 'endReached');

    await waitFor(() => expect(screen.getByTestId('paged-list').props.data).toHaveLength(26));
  });
});
