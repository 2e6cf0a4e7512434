import type { RuleViolation } from '../errors';
import type { Order, OrderStatus } from '../schemas/order';

export function createNotFoundViolation(recordType: string, id: string | null): RuleViolation {
  return { code: 'not_found', message: `${recordType} ${id} was not found` };
}

export function createIdConflictViolation(id: string): RuleViolation {
  return { code: 'id_conflict', message: `id ${id} is already in use` };
}

export function findOrderStatusViolation(
  order: Order,
  allowedStatuses: readonly OrderStatus[],
): RuleViolation | undefined {
  if (allowedStatuses.includes(order.status)) return undefined;
  return {
    code: 'invalid_order_status',
    message: `order status must be ${allowedStatuses.join(' or ')}, but is ${order.status}`,
  };
}
