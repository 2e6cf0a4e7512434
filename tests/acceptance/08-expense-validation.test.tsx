import { screen, waitFor } from '@testing-library/react-native';
import { createExpense, fetchOrder } from '../../dev/api-client';
import { createAcceptedOrder, createTestUsers } from '../support/api-orders';
import { findExpenseRow, logExpense, openExpenseList } from '../support/expense-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { fillField, pressButton } from '../support/render-app';

const api = setUpRealApi();

describe('Expense validation', () => {
  it('shows an error for the amount 0', async () => {
    const { driver, order } = await createAcceptedOrder(await createTestUsers(api));
    await openPhone(driver);
    await openExpenseList(order);
    await pressButton('Add expense');

    await fillField('Amount', '0');

    expect(screen.getByRole('alert')).toHaveTextContent('The amount must be at least 1 ₫');
  });

  it('lists a toll of 150,000 as pending and adds it to the order total', async () => {
    const { driver, order } = await createAcceptedOrder(await createTestUsers(api));
    await createExpense(driver, order.id, { type: 'meal', amount: 60_000 });
    await openPhone(driver);
    await openExpenseList(order);

    await logExpense('Toll', '150,000');

    expect(await findExpenseRow('Toll')).toHaveTextContent(/150,000 ₫.*Pending/);
    expect(screen.getByLabelText('Order total, 210,000 ₫')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Not synced')).not.toBeOnTheScreen());
    const { expenses } = await fetchOrder(driver, order.id);
    expect(expenses[1]).toMatchObject({ type: 'toll', amount: 150_000, status: 'pending' });
  });
});
