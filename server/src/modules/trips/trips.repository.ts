import type { CheckIn, Leg, Stop } from '@kilopost/domain';
import type { Database } from '../../database/connection';

export async function updateLegProgress(
  transaction: Database,
  { id, status, startedAt, completedAt }: Leg,
): Promise<void> {
  await transaction
    .updateTable('legs')
    .set({ status, startedAt, completedAt })
    .where('id', '=', id)
    .execute();
}

export async function updateStopProgress(
  transaction: Database,
  { id, status, completedAt }: Stop,
): Promise<void> {
  await transaction
    .updateTable('stops')
    .set({ status, completedAt })
    .where('id', '=', id)
    .execute();
}

export async function insertCheckIn(transaction: Database, checkIn: CheckIn): Promise<void> {
  await transaction.insertInto('checkIns').values(checkIn).execute();
}
