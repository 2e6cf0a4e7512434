import {
  applyDriverAction,
  findRuleViolation,
  type DriverAction,
  type Order,
} from '@kilopost/domain';
import { isQueued, type OutboxItem } from './outbox-item';

interface Projection {
  order: Order;
  appliedActionIds: Set<string>;
}

export function listQueuedActions(items: readonly OutboxItem[], orderId: string): DriverAction[] {
  return items.filter(item => item.orderId === orderId && isQueued(item)).map(item => item.action);
}

/**
 * Applies queued actions to the server's copy of an order, skipping those that break a rule.
 * A record that the server already has is an `id_conflict`, so no record appears twice.
 */
export function projectOrder(serverOrder: Order, actions: readonly DriverAction[]): Projection {
  const appliedActionIds = new Set<string>();
  let order = serverOrder;
  for (const action of actions) {
    if (findRuleViolation(order, action, new Date(action.deviceTime))) continue;
    order = applyDriverAction(order, action);
    appliedActionIds.add(action.actionId);
  }
  return { order, appliedActionIds };
}
