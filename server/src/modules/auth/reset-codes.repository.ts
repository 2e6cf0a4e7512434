import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** Stores the user's code in place of any earlier one. */
export async function saveResetCode(
  database: Database,
  resetCode: Tables['resetCodes'],
): Promise<void> {
  await database
    .insertInto('resetCodes')
    .values(resetCode)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(resetCode))
    .execute();
}

/** Deletes the matching, unexpired code and returns its user's id. */
export async function consumeResetCode(
  database: Database,
  { username, codeHash }: { username: string; codeHash: string },
  currentTime: Date,
): Promise<string | undefined> {
  const resetCode = await database
    .deleteFrom('resetCodes')
    .using('users')
    .whereRef('users.id', '=', 'resetCodes.userId')
    .where('username', '=', username)
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', currentTime.toISOString())
    .returning('userId')
    .executeTakeFirst();
  return resetCode?.userId;
}

export async function deleteResetCode(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}
