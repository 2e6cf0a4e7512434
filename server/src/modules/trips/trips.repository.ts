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

/** Inserts `checkIn` and sets the status of its stop, in one round trip. */
export async function saveCheckIn(
  transaction: Database,
  checkIn: CheckIn,
  stopStatus: Stop['status'],
): Promise<void> {
  await transaction
    .with('checkIn', query => query.insertInto('checkIns').values(checkIn))
    .updateTable('stops')
    .set({ status: stopStatus })
    .where('id', '=', checkIn.stopId)
    .execute();
}
