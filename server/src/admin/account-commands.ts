import { randomInt } from 'node:crypto';
import type { UserRole } from '@kilopost/domain';
import type { Database } from '../database/connection';
import { createAccount, replacePassword } from '../modules/auth/accounts.service';
import {
  findAccount,
  listAccounts,
  updateAccount,
  type Account,
} from '../modules/users/users.repository';

/** Without the characters that are confused when read aloud or typed from paper. */
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_LENGTH = 12;

interface UsernameOption {
  username: string;
}

/** An empty `email` or `vehiclePlate` means none. */
interface ProfileOptions {
  fullName: string;
  role: UserRole;
  email?: string;
  vehiclePlate?: string;
}

function generateTemporaryPassword(): { password: string; isPasswordTemporary: true } {
  const characters = Array.from({ length: TEMPORARY_PASSWORD_LENGTH }, () =>
    TEMPORARY_PASSWORD_ALPHABET.charAt(randomInt(TEMPORARY_PASSWORD_ALPHABET.length)),
  );
  return { password: characters.join(''), isPasswordTemporary: true };
}

function toNullableColumns({
  email,
  vehiclePlate,
}: Partial<ProfileOptions>): Partial<Pick<Account, 'email' | 'vehiclePlate'>> {
  return {
    email: email === '' ? null : email,
    vehiclePlate: vehiclePlate === '' ? null : vehiclePlate,
  };
}

export async function getAccount(database: Database, username: string): Promise<Account> {
  const account = await findAccount(database, username);
  if (!account) throw new Error(`username ${username} does not exist`);
  return account;
}

export async function createUser(
  database: Database,
  options: UsernameOption & ProfileOptions,
): Promise<string> {
  const { username, role } = options;
  if (await findAccount(database, username)) throw new Error(`username ${username} already exists`);
  const credentials = generateTemporaryPassword();
  await createAccount(database, { ...options, ...toNullableColumns(options), ...credentials });
  return `Created ${role} ${username}. Temporary password: ${credentials.password}`;
}

export async function updateUser(
  database: Database,
  { username, ...changes }: UsernameOption & Partial<ProfileOptions>,
): Promise<string> {
  const { id } = await getAccount(database, username);
  if (Object.keys(changes).length === 0)
    throw new Error('specify at least one of --full-name, --role, --email and --vehicle-plate');
  await updateAccount(database, id, { ...changes, ...toNullableColumns(changes) });
  return `Updated ${username}.`;
}

export async function disableUser(
  database: Database,
  { username }: UsernameOption,
): Promise<string> {
  const { id } = await getAccount(database, username);
  await updateAccount(database, id, { active: false });
  return `Disabled ${username}.`;
}

export async function enableUser(
  database: Database,
  { username }: UsernameOption,
): Promise<string> {
  const { id } = await getAccount(database, username);
  await updateAccount(database, id, { active: true });
  return `Enabled ${username}.`;
}

export async function resetPassword(
  database: Database,
  { username }: UsernameOption,
): Promise<string> {
  const credentials = generateTemporaryPassword();
  await replacePassword(database, await getAccount(database, username), credentials);
  return `Ended the sessions of ${username}. Temporary password: ${credentials.password}`;
}

export async function listUsers(database: Database): Promise<string | object[]> {
  const accounts = await listAccounts(database);
  if (accounts.length === 0) return 'There are no accounts. Add one with create-user.';
  return accounts.map(account => ({
    username: account.username,
    fullName: account.fullName,
    role: account.role,
    email: account.email ?? '',
    vehiclePlate: account.vehiclePlate ?? '',
    status: account.active ? 'active' : 'disabled',
    password: account.isPasswordTemporary ? 'temporary' : 'set',
  }));
}
