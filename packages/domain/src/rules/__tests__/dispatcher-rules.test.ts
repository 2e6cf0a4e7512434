import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildExpense,
  buildLeg,
  buildOrder,
  buildUser,
} from '../../../../../tests/builders/order.builders';
import {
  applyDispatcherAction,
  canCancelOrder,
  findDispatcherRuleViolation,
  ORDER_STATUSES,
  orderContentSchema,
  type DispatcherAction,
} from '../..';

const serverTime = '2027-01-08T05:00:00.000Z';
const driver = buildUser({ id: randomUUID(), fullName: 'Lê Minh Tuấn' });
const dispatcher = buildUser({ role: 'dispatcher', fullName: 'Trần Thị Lan' });
const context = { dispatcher, driver, serverTime };
const target = { actionId: randomUUID(), deviceTime: serverTime, orderId: randomUUID() };

function listAllowedStatuses(action: DispatcherAction) {
  return ORDER_STATUSES.filter(
    status => !findDispatcherRuleViolation(buildOrder({ status }), action, driver),
  );
}

describe('updateOrder', () => {
  const content = orderContentSchema.parse(buildOrder({ legs: [buildLeg(), buildLeg()] }));
  const action = { kind: 'updateOrder', ...target, ...content, expectedVersion: 1 } as const;

  it('is allowed only on a draft', () => {
    expect(listAllowedStatuses(action)).toEqual(['draft']);
  });

  it('refuses a stale expectedVersion', () => {
    const order = buildOrder({ status: 'draft', version: 2 });

    expect(findDispatcherRuleViolation(order, action, driver)?.code).toBe('version_conflict');
  });

  it('numbers legs and stops by array order', () => {
    const { legs } = applyDispatcherAction(buildOrder({ status: 'draft' }), action, context);

    const stops = [{ seq: 1 }, { seq: 2 }];
    expect(legs).toMatchObject([
      { id: content.legs[0].id, seq: 1, stops },
      { id: content.legs[1].id, seq: 2, stops },
    ]);
  });
});

describe('assignOrder', () => {
  const action = { kind: 'assignOrder', ...target, driverId: driver.id } as const;

  it('is allowed only on a draft', () => {
    expect(listAllowedStatuses(action)).toEqual(['draft']);
  });

  it("replaces the draft's driver", () => {
    expect(applyDispatcherAction(buildOrder({ status: 'draft' }), action, context)).toMatchObject({
      status: 'assigned',
      driverId: driver.id,
      driver: { fullName: 'Lê Minh Tuấn' },
    });
  });
});

describe('cancelOrder', () => {
  const action = { kind: 'cancelOrder', ...target } as const;

  it('is allowed until the order is completed or cancelled', () => {
    const statuses = listAllowedStatuses(action);

    expect(statuses).toEqual(['draft', 'assigned', 'accepted', 'rejected', 'in_progress']);
  });

  it('agrees with canCancelOrder', () => {
    const statuses = ORDER_STATUSES.filter(status => canCancelOrder(buildOrder({ status })));

    expect(statuses).toEqual(listAllowedStatuses(action));
  });

  it('clears the driver of a draft', () => {
    const order = applyDispatcherAction(buildOrder({ status: 'draft' }), action, context);

    expect(order).toMatchObject({ status: 'cancelled', driverId: null, driver: null });
  });

  it('changes only the status of an order in progress', () => {
    const order = buildOrder({ status: 'in_progress', expenses: [buildExpense()] });

    expect(applyDispatcherAction(order, action, context)).toEqual({
      ...order,
      status: 'cancelled',
    });
  });
});

describe.each([
  { kind: 'approveExpense', status: 'approved', reviewNote: null },
  { kind: 'rejectExpense', status: 'rejected', reviewNote: 'No receipt' },
] as const)('$kind', ({ kind, ...outcome }) => {
  const expense = buildExpense();
  const action = {
    kind,
    ...target,
    expenseId: expense.id,
    expectedVersion: 1,
    reason: 'No receipt',
  };

  it.each([
    [{ version: 2 }, 'version_conflict'],
    [{ version: 2, status: 'approved' }, 'expense_already_approved'],
    [{ version: 2, status: 'rejected' }, 'expense_already_rejected'],
  ] as const)('of version 1 on an expense with %j gives %s', (fields, code) => {
    const order = buildOrder({ expenses: [{ ...expense, ...fields }] });

    expect(findDispatcherRuleViolation(order, action, undefined)?.code).toBe(code);
  });

  it('is allowed on a cancelled order', () => {
    const order = buildOrder({ status: 'cancelled', expenses: [expense] });

    expect(findDispatcherRuleViolation(order, action, undefined)).toBeUndefined();
  });

  it('records who decided, when and why', () => {
    const order = applyDispatcherAction(buildOrder({ expenses: [expense] }), action, context);

    expect(order.expenses).toMatchObject([
      { ...outcome, reviewerName: 'Trần Thị Lan', reviewedAt: serverTime, version: 2 },
    ]);
  });
});
