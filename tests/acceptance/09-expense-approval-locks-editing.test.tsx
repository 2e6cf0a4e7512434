import { screen } from '@testing-library/react-native';
import { createExpense } from '../../dev/api-client';
import { createAcceptedOrder, createTestUsers } from '../support/api-orders';
import { openExpense, openExpenseList } from '../support/expense-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { openTab, pressButton } from '../support/render-app';

const api = setUpRealApi({ isResetBeforeEachTest: true });

async function createOrderWithToll() {
  const testOrder = await createAcceptedOrder(await createTestUsers(api));
  await createExpense(testOrder.driver, testOrder.order.id, { type: 'toll', amount: 150_000 });
  return testOrder;
}

describe('Expense approval locks editing', () => {
  it('offers Edit and Delete before the approval', async () => {
    const { driver, order } = await createOrderWithToll();
    await openPhone(driver);
    await openExpenseList(order);

    await openExpense('Toll');

    expect(screen.getAllByRole('button', { name: /^(Edit|Delete)$/ })).toHaveLength(2);
  });

  it('offers neither after the dispatcher has approved the expense', async () => {
    const { dispatcher, driver, order } = await createOrderWithToll();
    await openPhone(dispatcher);
    await openTab('Expenses');
    await openExpense('Toll');
    await pressButton('Approve');
    await pressButton('Approve 150,000 ₫');
    await screen.findByText('Nothing to review');

    await openPhone(driver);
    await openExpenseList(order);
    await openExpense('Toll');

    expect(screen.getByText('This expense can no longer be changed.')).toBeOnTheScreen();
    expect(screen.getByText(dispatcher.user.fullName)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).not.toBeOnTheScreen();
  });
});
