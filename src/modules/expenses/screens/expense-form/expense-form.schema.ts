import {
  createOptionalTextSchema,
  EXPENSE_TYPES,
  findExceededSpentAtBound,
  getSpentAtRange,
  MAX_EXPENSE_AMOUNT,
  MAX_NOTE_LENGTH,
  MIN_EXPENSE_AMOUNT,
  parseVndAmount,
  toVietnamDate,
  type AmountErrorReason,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createFormatters } from '../../../../shared/formatters';
import type { ExpenseValues } from '../../../outbox';

/** `amount` is the text as typed. */
export type ExpenseFormValues = Omit<ExpenseValues, 'amount' | 'note'> & {
  amount: string;
  note?: string | null;
};
export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseValues>;

export function getAmountErrorMessage(t: TFunction, reason: AmountErrorReason): string {
  const { formatMoney } = createFormatters(t);
  return t(`expenses.form.amountError.${reason}`, {
    minimum: formatMoney(MIN_EXPENSE_AMOUNT),
    maximum: formatMoney(MAX_EXPENSE_AMOUNT),
  });
}

export function findSpentAtErrorMessage(
  t: TFunction,
  spentAt: string,
  plannedDate: string,
): string | undefined {
  const { formatDate, formatShortTime } = createFormatters(t);
  const range = getSpentAtRange(plannedDate, new Date());
  // While the range is empty, its start is the only bound that tells the driver what to do.
  const bound =
    range.earliest > range.latest ? 'earliest' : findExceededSpentAtBound(new Date(spentAt), range);
  if (bound === undefined) return undefined;
  return t(`expenses.form.spentAtError.${bound}`, {
    date: formatDate(toVietnamDate(range.earliest)),
    time: formatShortTime(range.latest),
  });
}

export function createExpenseFormSchema(
  t: TFunction,
  plannedDate: string,
): z.ZodType<ExpenseValues, ExpenseFormValues> {
  return z.object({
    type: z.enum(EXPENSE_TYPES),
    amount: z.string().transform((text, context) => {
      const result = parseVndAmount(text);
      if (result.isValid) return result.amount;
      context.addIssue(getAmountErrorMessage(t, result.reason));
      return z.NEVER;
    }),
    spentAt: z.string().superRefine((spentAt, context) => {
      const message = findSpentAtErrorMessage(t, spentAt, plannedDate);
      if (message) context.addIssue(message);
    }),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
    receiptPhotoId: z.string().nullable(),
  });
}
