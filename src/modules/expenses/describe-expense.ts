import type { Expense } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import { createFormatters } from '../../shared/formatters';

/** Returns "Toll, 150,000 ₫". */
export function describeExpense(
  t: TFunction,
  { type, amount }: Pick<Expense, 'type' | 'amount'>,
): string {
  return `${t(`common.expenseType.${type}`)}, ${createFormatters(t).formatMoney(amount)}`;
}

/** Returns why an expense whose `receipt` is null has none to show. */
export function getMissingReceiptReason({ receiptPhotoId }: Expense): 'none' | 'notReceived' {
  return receiptPhotoId === null ? 'none' : 'notReceived';
}
