import { screen } from '@testing-library/react-native';
import { buildExpense } from '../../../../tests/builders/order.builders';
import { findExpenseRow, logExpense, openExpense } from '../../../../tests/support/expense-steps';
import { renderExpenseList, setUpFakeClock } from './driver-steps';

const REVIEW = { reviewerName: 'Lê Thị Hoa', reviewedAt: '2027-01-08T01:05:00.000Z' };
const REJECTED_PARKING = buildExpense({
  ...REVIEW,
  type: 'parking',
  amount: 80_000,
  status: 'rejected',
  reviewNote: 'The receipt is for another truck',
});

setUpFakeClock();

describe('the list', () => {
  it('says when no expense is logged', async () => {
    await renderExpenseList({ expenses: [] });

    expect(screen.getByRole('heading', { name: 'No expenses logged' })).toBeOnTheScreen();
  });

  it('totals the approved and pending amounts, and shows the rejected amount apart', async () => {
    await renderExpenseList({
      expenses: [
        buildExpense({ amount: 1_250_000, status: 'approved' }),
        buildExpense({ amount: 150_000, status: 'pending' }),
        buildExpense({ amount: 60_000, status: 'pending' }),
        buildExpense({ amount: 80_000, status: 'rejected' }),
      ],
    });

    expect(screen.getByLabelText('Order total, 1,460,000 ₫')).toBeOnTheScreen();
    expect(screen.getByLabelText('Approved, 1,250,000 ₫')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pending, 210,000 ₫')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rejected, 80,000 ₫')).toBeOnTheScreen();
  });

  it('groups by the day in Vietnam, latest first, so 05:30 belongs to 8 January', async () => {
    await renderExpenseList({
      expenses: [
        buildExpense({ spentAt: '2027-01-07T22:30:00.000Z' }),
        buildExpense({ spentAt: '2027-01-07T14:10:00.000Z' }),
        buildExpense({ spentAt: '2027-01-08T01:31:00.000Z' }),
      ],
    });

    const daysAndTimes = screen.getAllByText(/^(\w+day, .*|\d\d:\d\d)$/);

    expect(daysAndTimes.map(text => text.props.children)).toEqual([
      'Today, 8\u00a0Jan',
      '08:31',
      '05:30',
      'Yesterday, 7\u00a0Jan',
      '21:10',
    ]);
  });

  it('shows the rejection reason in the row', async () => {
    await renderExpenseList({ expenses: [REJECTED_PARKING] });

    expect(await findExpenseRow('Parking')).toHaveTextContent(/The receipt is for another truck/);
  });

  it('accepts an expense on a completed order', async () => {
    const { getServerExpenses } = await renderExpenseList({ status: 'completed' }, 'Done');

    await logExpense('Toll', '150000');

    expect(getServerExpenses()).toHaveLength(1);
  });

  it('says why nothing can be added to a cancelled order', async () => {
    await renderExpenseList({ status: 'cancelled', expenses: [buildExpense()] }, 'Done');

    expect(screen.getByText(/^Order was cancelled/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add expense')).not.toBeOnTheScreen();
  });

  it('states the limit on an order with 200 expenses', async () => {
    await renderExpenseList({ expenses: Array.from({ length: 200 }, () => buildExpense()) });

    expect(screen.getByText('An order can have at most 200 expenses.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add expense')).not.toBeOnTheScreen();
  });
});

describe('an open expense', () => {
  it('says who rejected it, when and why', async () => {
    await renderExpenseList({ expenses: [REJECTED_PARKING] });

    await openExpense('Parking');

    expect(screen.getByText('Rejected today at 08:05.')).toBeOnTheScreen();
    expect(screen.getByText('Lê Thị Hoa')).toBeOnTheScreen();
    expect(screen.getByText('The receipt is for another truck')).toBeOnTheScreen();
  });

  it.each([
    ['approved', 'completed'],
    ['rejected', 'completed'],
    ['pending', 'cancelled'],
  ] as const)('has no Edit or Delete when it is %s on a %s order', async (status, orderStatus) => {
    await renderExpenseList({ status: orderStatus, expenses: [buildExpense({ status })] }, 'Done');

    await openExpense('Toll');

    expect(screen.getByText('No receipt')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
  });
});
