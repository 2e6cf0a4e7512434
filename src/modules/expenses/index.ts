export { OrderExpenseReview } from './components/order-expense-review.component';
export { usePendingExpenseCount } from './expenses.repository';
export { ExpenseDetailScreen } from './screens/expense-detail/expense-detail.screen';
export { ExpenseFormScreen } from './screens/expense-form/expense-form.screen';
export { ExpenseListScreen } from './screens/expense-list/expense-list.screen';
export { ExpenseQueueScreen } from './screens/expense-queue/expense-queue.screen';
export { ExpenseReviewScreen } from './screens/expense-review/expense-review.screen';
