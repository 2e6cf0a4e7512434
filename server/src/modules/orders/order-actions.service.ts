import {
  canAccessOrder,
  createIdConflictViolation,
  incrementOrderVersion,
  type ActionInput,
  type ActionResponse,
  type Order,
  type User,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { computeSha256 } from '../../hash';
import { ApiError, throwNotFound } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import {
  findOrderWithAction,
  lockTargetOrder,
  saveActionResult,
  type ActionRecord,
  type OrderAction,
} from './order-actions.repository';

/** The part of an action's record that is known before its order is found. */
export type ActionRequest = Omit<ActionRecord, 'orderId' | 'serverTime'>;

interface OrderActionOptions {
  user: User;
  action: OrderAction;
  file?: Buffer;
  /** Checks the rules, writes the rows other than the order's own, and returns the next order. */
  changeOrder(transaction: Database, order: Order, record: ActionRecord): Promise<Order>;
}

/** `requestHash` is equal only for the same user, action and file. */
export function toActionRequest(
  user: User,
  action: ActionInput & { kind: string },
  file?: Buffer,
): ActionRequest {
  return {
    id: action.actionId,
    userId: user.id,
    kind: action.kind,
    deviceTime: action.deviceTime,
    // zod emits keys in the order of the schema, so the client's key order has no effect.
    requestHash: computeSha256(JSON.stringify([user.id, action, file && computeSha256(file)])),
  };
}

export function assertSameRequest(request: ActionRequest, recordedHash: string | null): void {
  if (request.requestHash !== recordedHash)
    throw new ApiError(createIdConflictViolation(request.id));
}

/** Executes an action on an existing order exactly once, under a lock on the order's row. */
export function executeOrderAction(
  { database, clock }: ServerContext,
  { user, action, file, changeOrder }: OrderActionOptions,
): Promise<ActionResponse> {
  const { actionId } = action;
  const request = toActionRequest(user, action, file);

  return database.transaction().execute(async transaction => {
    const orderId = await lockTargetOrder(transaction, action);
    const stored = orderId && (await findOrderWithAction(transaction, orderId, actionId));
    if (!stored || !canAccessOrder(user, stored.order)) throwNotFound('the target of', action.kind);

    if (stored.serverTime !== null) {
      assertSameRequest(request, stored.requestHash);
      return { actionId, serverTime: stored.serverTime, order: stored.order };
    }

    const serverTime = clock.getCurrentTime().toISOString();
    const record = { ...request, orderId, serverTime };
    const changedOrder = await changeOrder(transaction, stored.order, record);
    const order = incrementOrderVersion(changedOrder, serverTime);
    await saveActionResult(transaction, record, order);
    return { actionId, serverTime, order };
  });
}
