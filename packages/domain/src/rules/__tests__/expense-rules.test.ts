import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildAction } from '../../../../../tests/builders/action.builders';
import {
  buildExpense,
  buildOrder,
  buildPhoto,
  CURRENT_TIME,
} from '../../../../../tests/builders/order.builders';
import { computeExpenseTotals, findPossibleDuplicate, findRuleViolation } from '../..';

describe('createExpense', () => {
  it.each([
    ['assigned', 'invalid_order_status'],
    ['accepted', undefined],
    ['in_progress', undefined],
    ['completed', undefined],
    ['rejected', 'invalid_order_status'],
    ['cancelled', 'order_cancelled'],
  ] as const)('on an order that is %s gives %s', (status, code) => {
    const action = buildAction('createExpense', {});

    expect(findRuleViolation(buildOrder({ status }), action, CURRENT_TIME)?.code).toBe(code);
  });

  it.each([
    [199, undefined],
    [200, 'limit_exceeded'],
  ])('on an order with %d expenses gives %s', (length, code) => {
    const order = buildOrder({ expenses: Array.from({ length }, () => buildExpense()) });
    const action = buildAction('createExpense', {});

    expect(findRuleViolation(order, action, CURRENT_TIME)?.code).toBe(code);
  });

  it.each(['id', 'receiptPhotoId'])('refuses the %s of another expense', field => {
    const fields = { [field]: randomUUID() };
    const order = buildOrder({ expenses: [buildExpense(fields)] });
    const action = buildAction('createExpense', fields);

    expect(findRuleViolation(order, action, CURRENT_TIME)?.code).toBe('id_conflict');
  });
});

describe.each(['createExpense', 'updateExpense'] as const)('%s at 09:00 on 8 January', kind => {
  it.each([
    ['2027-01-05T23:59:59.999+07:00', 'spent_at_out_of_range'],
    ['2027-01-06T00:00:00.000+07:00', undefined],
    ['2027-01-08T10:00:00.000+07:00', undefined],
    ['2027-01-08T10:00:00.001+07:00', 'spent_at_out_of_range'],
  ])('with spentAt %s gives %s', (spentAt, code) => {
    const order = buildOrder({ plannedDate: '2027-01-08', expenses: [buildExpense()] });
    const action = buildAction(kind, { expenseId: order.expenses[0].id, spentAt });

    expect(findRuleViolation(order, action, CURRENT_TIME)?.code).toBe(code);
  });
});

describe.each(['updateExpense', 'deleteExpense'] as const)('%s', kind => {
  it.each([
    ['pending', undefined],
    ['approved', 'expense_already_approved'],
    ['rejected', 'expense_already_rejected'],
  ] as const)('on an expense that is %s gives %s', (status, code) => {
    const order = buildOrder({ expenses: [buildExpense({ status })] });
    const action = buildAction(kind, { expenseId: order.expenses[0].id });

    expect(findRuleViolation(order, action, CURRENT_TIME)?.code).toBe(code);
  });

  it('refuses an unknown expense', () => {
    const action = buildAction(kind, { expenseId: randomUUID() });

    expect(findRuleViolation(buildOrder(), action, CURRENT_TIME)?.code).toBe('not_found');
  });
});

describe('receipts', () => {
  const expense = buildExpense({ receiptPhotoId: randomUUID() });
  const upload = buildAction('addPhoto', { id: expense.receiptPhotoId, expenseId: expense.id });
  const receipt = buildPhoto({ id: upload.id, expenseId: expense.id });

  it.each([
    ['pending', 'accepted'],
    ['approved', 'accepted'],
    ['rejected', 'completed'],
    ['pending', 'cancelled'],
  ] as const)(
    'accepts the named photo when the expense is %s and the order %s',
    (status, orderStatus) => {
      const order = buildOrder({ status: orderStatus, expenses: [{ ...expense, status }] });

      expect(findRuleViolation(order, upload, CURRENT_TIME)).toBeUndefined();
    },
  );

  it.each([
    ['another photo', 'receipt_mismatch', { ...upload, id: randomUUID() }],
    ['a second upload', 'id_conflict', upload],
    ['deletePhoto', 'receipt_mismatch', buildAction('deletePhoto', { photoId: receipt.id })],
  ])('refuses %s with %s', (_name, code, action) => {
    const order = buildOrder({ expenses: [{ ...expense, receipt }] });

    expect(findRuleViolation(order, action, CURRENT_TIME)?.code).toBe(code);
  });
});

it('totals pending and approved amounts, and keeps rejected ones apart', () => {
  const totals = computeExpenseTotals([
    { status: 'pending', amount: 100 },
    { status: 'pending', amount: 20 },
    { status: 'approved', amount: 3 },
    { status: 'rejected', amount: 4000 },
  ]);

  expect(totals).toEqual({ pending: 120, approved: 3, rejected: 4000, total: 123 });
});

describe('findPossibleDuplicate', () => {
  const spentAt = '2027-01-08T05:30:00+07:00';
  const expense = buildExpense({ spentAt });

  it('matches 05:30 and 20:00 of one day in Vietnam, which are different days in UTC', () => {
    const candidate = buildExpense({ spentAt: '2027-01-08T20:00:00+07:00', status: 'approved' });

    expect(findPossibleDuplicate(expense, [expense, candidate])).toBe(candidate);
  });

  it.each([
    { driverId: 'another driver' },
    { type: 'fuel' },
    { amount: 150_001 },
    { spentAt: '2027-01-07T23:59:00+07:00' },
    { status: 'rejected' },
  ] as const)('ignores a candidate with %j', difference => {
    const candidate = buildExpense({ spentAt, ...difference });

    expect(findPossibleDuplicate(expense, [candidate])).toBeUndefined();
  });

  it('does not flag a rejected expense', () => {
    const rejectedExpense = buildExpense({ spentAt, status: 'rejected' });

    expect(findPossibleDuplicate(rejectedExpense, [expense])).toBeUndefined();
  });
});
