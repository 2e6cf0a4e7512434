import type { DriverActionOf, Order } from '@kilopost/domain';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** A media row, and the fields of its order that decide access. */
type MediaWithOrder = Tables['media'] & Pick<Order, 'driverId' | 'status'>;

export function findMedia(database: Database, id: string): Promise<MediaWithOrder | undefined> {
  return database
    .selectFrom('media')
    .innerJoin('orders', 'orders.id', 'media.orderId')
    .selectAll('media')
    .select(['orders.driverId', 'orders.status'])
    .where('media.id', '=', id)
    .executeTakeFirst();
}

export async function insertMedia(transaction: Database, media: Tables['media']): Promise<void> {
  await transaction.insertInto('media').values(media).execute();
}

/** Deletes the photos and signatures with `mediaIds`, and returns the names of their files. */
export async function deleteMedia(transaction: Database, mediaIds: string[]): Promise<string[]> {
  if (mediaIds.length === 0) return [];
  const rows = await transaction
    .deleteFrom('media')
    .where('id', 'in', mediaIds)
    .returning('fileName')
    .execute();
  return rows.map(row => row.fileName);
}

export async function insertPhoto(
  transaction: Database,
  { kind, actionId, deviceTime, ...columns }: DriverActionOf<'addPhoto'>,
): Promise<void> {
  await transaction.insertInto('photos').values(columns).execute();
}

export async function insertSignature(
  transaction: Database,
  { kind, actionId, deviceTime, ...columns }: DriverActionOf<'saveSignature'>,
): Promise<void> {
  await transaction.insertInto('signatures').values(columns).execute();
}
