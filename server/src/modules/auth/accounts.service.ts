import type { User } from '@kilopost/domain';
import { hash as hashPassword } from '@node-rs/argon2';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { insertAccount, updateAccount } from '../users/users.repository';
import { deleteAttemptCounter } from './attempt-counters.repository';
import { deleteResetCode } from './reset-codes.repository';
import { deleteUserSessions } from './sessions.repository';

export type NewAccount = Omit<Insertable<Tables['users']>, 'passwordHash'> & { password: string };

export async function createAccount(
  database: Database,
  { password, ...fields }: NewAccount,
): Promise<User> {
  return insertAccount(database, { ...fields, passwordHash: await hashPassword(password) });
}

/** Also ends the user's sessions, revokes a reset code and lifts a lockout. Returns the new hash. */
export async function replacePassword(
  database: Database,
  { id, username }: Pick<User, 'id' | 'username'>,
  { password, isPasswordTemporary }: Pick<NewAccount, 'password' | 'isPasswordTemporary'>,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  await database.transaction().execute(async transaction => {
    await updateAccount(transaction, id, { passwordHash, isPasswordTemporary });
    await deleteUserSessions(transaction, id);
    await deleteResetCode(transaction, id);
    await deleteAttemptCounter(transaction, { kind: 'wrong_password', username });
  });
  return passwordHash;
}
