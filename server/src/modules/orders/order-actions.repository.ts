import {
  isOrderInTab,
  type DispatcherAction,
  type DriverAction,
  type Order,
} from '@kilopost/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareAs } from '../../database/prepared-statements';
import type { Tables } from '../../database/tables';
import { orderJson } from './order-json';

export type OrderAction = DriverAction | DispatcherAction;
export type ActionRecord = Tables['orderActions'];

/** An order, and the record of an action if that action has been executed. */
interface OrderWithAction {
  order: Order;
  requestHash: string | null;
  serverTime: string | null;
}

function selectOrderIdOfStop(stopId: string | null): RawBuilder<string> {
  return sql`select order_id from stops join legs on legs.id = leg_id where stops.id = ${stopId}`;
}

function selectOrderIdOfExpense(expenseId: string): RawBuilder<string> {
  return sql`select order_id from expenses where id = ${expenseId}`;
}

function selectTargetOrderId(action: OrderAction): RawBuilder<string> {
  switch (action.kind) {
    case 'acceptOrder':
    case 'rejectOrder':
    case 'createExpense':
    case 'updateOrder':
    case 'assignOrder':
    case 'cancelOrder':
      return sql`select ${action.orderId}::uuid`;
    case 'startLeg':
      return sql`select order_id from legs where id = ${action.legId}`;
    case 'createCheckIn':
    case 'saveSignature':
    case 'completeStop':
      return selectOrderIdOfStop(action.stopId);
    case 'addPhoto':
      return action.expenseId === null
        ? selectOrderIdOfStop(action.stopId)
        : selectOrderIdOfExpense(action.expenseId);
    case 'deletePhoto':
      return sql`select order_id from media where id = ${action.photoId}`;
    case 'updateExpense':
    case 'deleteExpense':
    case 'approveExpense':
    case 'rejectExpense':
      return selectOrderIdOfExpense(action.expenseId);
  }
}

/**
 * Locks the order that `action` changes, and returns its id. A repeated delete has no target
 * row left, so its order comes from the record of the action.
 */
export async function lockTargetOrder(
  transaction: Database,
  action: OrderAction,
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    select id from orders
    where id = coalesce(
      (${selectTargetOrderId(action)}),
      (select order_id from order_actions where id = ${action.actionId})
    )
    for update
  `.execute(transaction);
  return rows[0]?.id;
}

/** Separate from the locking statement, whose snapshot predates the wait for the lock. */
export async function findOrderWithAction(
  transaction: Database,
  orderId: string,
  actionId: string,
): Promise<OrderWithAction | undefined> {
  const { rows } = await sql<OrderWithAction>`
    ${prepareAs('find_order_with_action')}
    select ${orderJson} as "order", order_actions.request_hash, order_actions.server_time
    from orders left join order_actions on order_actions.id = ${actionId}
    where orders.id = ${orderId}
  `.execute(transaction);
  return rows[0];
}

/** Inserts the record of an action and updates the order's own row, in one round trip. */
export async function saveActionResult(
  transaction: Database,
  record: ActionRecord,
  order: Order,
): Promise<void> {
  const { status, driverId, rejectReason, version, updatedAt } = order;
  const finishedAt = isOrderInTab(order, 'done')
    ? sql<string>`coalesce(finished_at, ${updatedAt})`
    : null;
  await transaction
    .with('action', query => query.insertInto('orderActions').values(record))
    .updateTable('orders')
    .set({ status, driverId, rejectReason, version, updatedAt, finishedAt })
    .where('id', '=', order.id)
    .execute();
}

/**
 * Inserts `record`, or returns the earlier record that has its id. The insert waits for a
 * concurrent one, which serializes repeated requests when there is no order row to lock.
 */
export async function insertActionUnlessRecorded(
  transaction: Database,
  record: ActionRecord,
): Promise<ActionRecord | undefined> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('orderActions')
    .values(record)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return undefined;
  return transaction
    .selectFrom('orderActions')
    .selectAll()
    .where('id', '=', record.id)
    .executeTakeFirstOrThrow();
}
