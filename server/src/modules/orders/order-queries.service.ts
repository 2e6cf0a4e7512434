import { canAccessOrder, type Order, type OrderPage, type User } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { computeSha256 } from '../../hash';
import { throwNotFound } from '../../http/api-error';
import { toPage } from '../../http/paging';
import {
  findOrder,
  listBoardOrders,
  listCurrentOrderVersions,
  listOlderOrderVersions,
  type BoardQuery,
  type OrderSortKey,
} from './order-queries.repository';

const BOARD_PAGE_SIZE = 25;
const FINISHED_PAGE_SIZE = 30;

interface DriverPageSummary {
  orderIds: string[];
  nextCursor: string | null;
  etag: string;
}

export async function getOrder(database: Database, user: User, orderId: string): Promise<Order> {
  const order = await findOrder(database, orderId);
  return order && canAccessOrder(user, order) ? order : throwNotFound('order', orderId);
}

export async function getBoardPage(database: Database, query: BoardQuery): Promise<OrderPage> {
  const { rows, nextCursor } = toPage(
    await listBoardOrders(database, query, BOARD_PAGE_SIZE + 1),
    BOARD_PAGE_SIZE,
    row => [row.order.plannedDate, row.insertionIndex],
  );
  return { orders: rows.map(row => row.order), nextCursor };
}

/** Identifies a page of the driver's list without loading its orders, which a 304 does not need. */
export async function getDriverPageSummary(
  database: Database,
  driver: User,
  cursor: OrderSortKey | undefined,
): Promise<DriverPageSummary> {
  const limit = FINISHED_PAGE_SIZE + 1;
  const versions = cursor
    ? await listOlderOrderVersions(database, { driverId: driver.id, cursor }, limit)
    : await listCurrentOrderVersions(database, driver.id, limit);

  const visibleVersions = versions.filter(order => canAccessOrder(driver, order));
  const openOrderCount = visibleVersions.filter(order => order.finishedAt === null).length;
  const { rows, nextCursor } = toPage(visibleVersions, openOrderCount + FINISHED_PAGE_SIZE, row => [
    row.finishedAt,
    row.insertionIndex,
  ]);

  // Each order embeds the driver's name and plate, which change without a new version.
  const content = JSON.stringify([driver, nextCursor, rows.map(row => [row.id, row.version])]);
  return { orderIds: rows.map(row => row.id), nextCursor, etag: `W/"${computeSha256(content)}"` };
}
