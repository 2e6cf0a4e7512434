import type { Order, OrderStatus } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { prepareAs } from '../../database/prepared-statements';
import { toSearchPattern } from '../../database/search-pattern';
import { orderJson } from './order-json';

/** The time is `plannedDate` on the dispatch board, and `finishedAt` in a driver's list. */
export type OrderSortKey = [time: string, insertionIndex: number];

export interface BoardQuery {
  status?: OrderStatus;
  driverId?: string;
  plannedDate?: string;
  searchText: string;
  cursor?: OrderSortKey;
}

interface OrderVersion extends Pick<Order, 'id' | 'version' | 'status' | 'driverId'> {
  finishedAt: string | null;
  insertionIndex: number;
}

export async function findOrder(database: Database, orderId: string): Promise<Order | undefined> {
  const [order] = await listOrdersById(database, [orderId]);
  return order;
}

/** Returns the orders in the sequence of `orderIds`. */
export async function listOrdersById(database: Database, orderIds: string[]): Promise<Order[]> {
  const { rows } = await sql<{ order: Order }>`
    ${prepareAs('list_orders_by_id')}
    select ${orderJson} as "order"
    from unnest(${orderIds}::uuid[]) with ordinality as requested (id, index)
    join orders using (id)
    order by requested.index
  `.execute(database);
  return rows.map(row => row.order);
}

/**
 * `search_text` starts with the order's code. Anchoring a code lets the search skip the trigram
 * index, in which "to-2027-" matches every order of that year.
 */
function toOrderSearchPattern(searchText: string): string {
  return toSearchPattern(searchText).replace(/^%(to-\d{4}-)/, '$1');
}

export function listBoardOrders(
  database: Database,
  { status, driverId, plannedDate, searchText, cursor }: BoardQuery,
  limit: number,
): Promise<{ order: Order; insertionIndex: number }[]> {
  let query = database.selectFrom('orders').select([orderJson.as('order'), 'insertionIndex']);
  if (status) query = query.where('status', '=', status);
  if (driverId) query = query.where('driverId', '=', driverId);
  if (plannedDate) query = query.where('plannedDate', '=', plannedDate);
  if (searchText) query = query.where('searchText', 'like', toOrderSearchPattern(searchText));
  if (cursor)
    query = query.where(sql`(planned_date, insertion_index)`, '<', sql`(${sql.join(cursor)})`);
  return query
    .orderBy('plannedDate', 'desc')
    .orderBy('insertionIndex', 'desc')
    .limit(limit)
    .execute();
}

/** Returns all unfinished orders of the driver, then the `limit` most recently finished. */
export async function listCurrentOrderVersions(
  database: Database,
  driverId: string,
  limit: number,
): Promise<OrderVersion[]> {
  const { rows } = await sql<OrderVersion>`
    select id, version, status, driver_id, finished_at, insertion_index from orders
    where driver_id = ${driverId} and finished_at is null
    union all (
      select id, version, status, driver_id, finished_at, insertion_index from orders
      where driver_id = ${driverId} and finished_at is not null
      order by finished_at desc, insertion_index desc limit ${limit}
    )
    order by finished_at desc nulls first, insertion_index desc
  `.execute(database);
  return rows;
}

export function listOlderOrderVersions(
  database: Database,
  { driverId, cursor }: { driverId: string; cursor: OrderSortKey },
  limit: number,
): Promise<OrderVersion[]> {
  return database
    .selectFrom('orders')
    .select(['id', 'version', 'status', 'driverId', 'finishedAt', 'insertionIndex'])
    .where('driverId', '=', driverId)
    .where(sql`(finished_at, insertion_index)`, '<', sql`(${sql.join(cursor)})`)
    .orderBy('finishedAt', 'desc')
    .orderBy('insertionIndex', 'desc')
    .limit(limit)
    .execute();
}
