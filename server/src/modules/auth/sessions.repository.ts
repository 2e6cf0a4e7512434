import type { User } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { USER_COLUMNS, type Account } from '../users/users.repository';

/** Returns the session's id, or undefined when the password has changed since `account` was read. */
export async function insertSession(
  database: Database,
  account: Account,
  { refreshTokenHash, expiresAt }: { refreshTokenHash: string; expiresAt: string },
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    insert into sessions (user_id, refresh_token_hash, expires_at)
    select id, ${refreshTokenHash}, ${expiresAt} from users
    where id = ${account.id} and password_hash = ${account.passwordHash}
    for share
    returning id
  `.execute(database);
  return rows[0]?.id;
}

/** Runs for every request, so it is constant text, which Kysely need not compile. */
export async function findSessionUser(
  database: Database,
  sessionId: string,
): Promise<User | undefined> {
  const { rows } = await sql<User>`
    select id, username, full_name, role, vehicle_plate, active from users
    where id = (select user_id from sessions where id = ${sessionId})
  `.execute(database);
  return rows[0];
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
