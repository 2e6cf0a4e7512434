import { foldSearchText, listStops, type Order } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { getSiteId, saveSites } from './sites.repository';

function toSearchText({ code, customerName }: Order): string {
  return foldSearchText(`${code} ${customerName}`);
}

async function insertLegs(transaction: Database, order: Order): Promise<void> {
  if (order.legs.length === 0) return;
  const legRows = order.legs.map(({ stops, ...columns }) => columns);
  await transaction.insertInto('legs').values(legRows).execute();

  const stops = listStops(order);
  if (stops.length === 0) return;
  await saveSites(transaction, stops, order.updatedAt);
  const stopRows = stops.map(stop => {
    const { checkIn, photos, signature, ...columns } = stop;
    return { ...columns, siteId: getSiteId(stop) };
  });
  await transaction.insertInto('stops').values(stopRows).execute();
}

export async function allocateOrderNumber(transaction: Database, year: number): Promise<number> {
  const { lastNumber } = await transaction
    .insertInto('orderCodeCounters')
    .values({ year, lastNumber: 1 })
    .onConflict(conflict =>
      conflict
        .column('year')
        .doUpdateSet(builder => ({ lastNumber: builder('orderCodeCounters.lastNumber', '+', 1) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

export async function insertDraft(transaction: Database, order: Order): Promise<void> {
  const { driver, legs, expenses, ...columns } = order;
  await transaction
    .insertInto('orders')
    .values({ ...columns, searchText: toSearchText(order) })
    .execute();
  await insertLegs(transaction, order);
}

export async function replaceDraftContent(transaction: Database, order: Order): Promise<void> {
  const { customerName, cargoNote, plannedDate } = order;
  await transaction
    .updateTable('orders')
    .set({ customerName, cargoNote, plannedDate, searchText: toSearchText(order) })
    .where('id', '=', order.id)
    .execute();
  await transaction.deleteFrom('legs').where('orderId', '=', order.id).execute();
  await insertLegs(transaction, order);
}

export async function lockOrder(transaction: Database, orderId: string): Promise<void> {
  await transaction
    .selectFrom('orders')
    .select('id')
    .where('id', '=', orderId)
    .forUpdate()
    .execute();
}

export async function deleteOrder(transaction: Database, orderId: string): Promise<void> {
  await transaction.deleteFrom('orders').where('id', '=', orderId).execute();
}
