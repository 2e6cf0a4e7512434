import { screen } from '@testing-library/react-native';
import {
  createAcceptedOrder,
  createTestUsers,
  type TestOrder,
} from '../../../../tests/support/api-orders';
import { openExpense } from '../../../../tests/support/expense-steps';
import { openPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton, pressControl } from '../../../../tests/support/render-app';
import { openOrder } from '../../../../tests/support/trip-steps';
import { addExpense } from './dispatcher-steps';

const api = setUpRealApi({ isResetBeforeEachTest: true });
let testOrder: TestOrder;

beforeEach(async () => {
  testOrder = await createAcceptedOrder(await createTestUsers(api));
});

async function openMonitorExpenses() {
  await openPhone(testOrder.dispatcher);
  await openOrder(testOrder.order);
  await pressControl('radio', /^Expenses/);
}

describe('the expenses on the Order monitor', () => {
  it('moves an approved amount from pending to approved', async () => {
    await addExpense(testOrder, { type: 'toll', amount: 150_000 });
    await addExpense(testOrder, { type: 'meal', amount: 60_000 });
    await openMonitorExpenses();

    await pressButton('Approve Toll, 150,000 ₫');
    await pressButton('Approve 150,000 ₫');

    expect(await screen.findByLabelText('Approved, 150,000 ₫')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending, 60,000 ₫')).toBeOnTheScreen();
  });

  it('takes a rejected amount out of the total', async () => {
    await addExpense(testOrder, { type: 'toll', amount: 150_000 });
    await addExpense(testOrder, { type: 'meal', amount: 60_000 });
    await openMonitorExpenses();

    await pressButton('Reject Toll, 150,000 ₫');
    await fillField('Reason', 'Wrong truck');
    await pressButton('Reject expense');

    expect(await screen.findByLabelText('Order total, 60,000 ₫')).toBeOnTheScreen();
  });

  it('flags a possible duplicate that is on another order', async () => {
    const { spentAt } = await addExpense(testOrder);
    await addExpense(await createAcceptedOrder(testOrder), { spentAt });

    await openMonitorExpenses();

    expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  });

  it('returns from the review screen instead of opening the next expense', async () => {
    await addExpense(testOrder, { type: 'toll', amount: 150_000 });
    await addExpense(testOrder, { type: 'meal' });
    await openMonitorExpenses();
    await openExpense('Toll');

    await pressButton('Approve');
    await pressButton('Approve 150,000 ₫');

    expect(await screen.findByLabelText('Approved, 150,000 ₫')).toBeOnTheScreen();
  });
});
