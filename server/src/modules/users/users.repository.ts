import type { User } from '@kilopost/domain';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** A user with the columns that never leave the server. */
export type Account = Selectable<Tables['users']>;

export const USER_COLUMNS = [
  'users.id',
  'users.username',
  'users.fullName',
  'users.role',
  'users.vehiclePlate',
  'users.active',
] as const;

export function findUser(database: Database, userId: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirst();
}

export function findAccount(database: Database, username: string): Promise<Account | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('username', '=', username)
    .executeTakeFirst();
}

export function listAccounts(database: Database): Promise<Account[]> {
  return database.selectFrom('users').selectAll().orderBy('username').execute();
}

export function listDrivers(database: Database): Promise<User[]> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('role', '=', 'driver')
    .orderBy('fullName')
    .execute();
}

export function insertAccount(
  database: Database,
  account: Insertable<Tables['users']>,
): Promise<User> {
  return database
    .insertInto('users')
    .values(account)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateAccount(
  database: Database,
  userId: string,
  changes: Updateable<Tables['users']>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}
