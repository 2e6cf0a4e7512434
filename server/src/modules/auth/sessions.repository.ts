import type { User } from '@kilopost/domain';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { USER_COLUMNS } from '../users/users.repository';

export async function insertSession(
  database: Database,
  session: Insertable<Tables['sessions']>,
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values(session)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findSessionUser(database: Database, sessionId: string): Promise<User | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

/** Sets a new expiry on an unexpired session, and returns that session's id and user. */
export function extendSession(
  database: Database,
  refreshTokenHash: string,
  { currentTime, expiresAt }: { currentTime: Date; expiresAt: string },
): Promise<(User & { sessionId: string }) | undefined> {
  return database
    .updateTable('sessions')
    .from('users')
    .set({ expiresAt })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('refreshTokenHash', '=', refreshTokenHash)
    .where('expiresAt', '>', currentTime.toISOString())
    .returning([...USER_COLUMNS, 'sessions.id as sessionId'])
    .executeTakeFirst();
}

export async function deleteSession(database: Database, refreshTokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('refreshTokenHash', '=', refreshTokenHash).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
