import { randomBytes } from 'node:crypto';
import {
  createFieldViolation,
  DAY_MS,
  userSchema,
  type ChangePasswordInput,
  type LoginInput,
  type User,
} from '@kilopost/domain';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { computeSha256 } from '../../hash';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findAccount, type Account } from '../users/users.repository';
import { replacePassword } from './accounts.service';
import { assertAttemptsRemain, consumeAttempt } from './attempt-limits.service';
import { deleteSession, extendSession, insertSession } from './sessions.repository';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

export interface ActiveSession {
  sessionId: string;
  refreshToken: string;
  user: User;
}

export function assertUserIsActive(user: User): void {
  if (!user.active) throw new ApiError({ code: 'account_disabled', message: 'Account disabled' });
}

function throwInvalidCredentials(): never {
  throw new ApiError({ code: 'invalid_credentials', message: 'username or password is wrong' });
}

function getSessionExpiry(currentTime: Date): string {
  return new Date(currentTime.getTime() + SESSION_LIFETIME_MS).toISOString();
}

async function isPasswordCorrect(account: Account | undefined, password: string): Promise<boolean> {
  if (account) return verifyPassword(account.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal an unknown username.
  await hashPassword(password);
  return false;
}

async function verifyCredentials(
  context: ServerContext,
  { username, password }: LoginInput,
): Promise<Account> {
  const account = await findAccount(context.database, username);
  const isCorrect = await isPasswordCorrect(account, password);

  // The limit is checked after the slow hash. Checked before it, parallel guesses would all pass.
  const counterKey = { kind: 'wrong_password', username } as const;
  if (!account || !isCorrect) {
    await consumeAttempt(context, counterKey);
    throwInvalidCredentials();
  }
  await assertAttemptsRemain(context, counterKey);
  assertUserIsActive(account);
  return account;
}

async function startSession(
  { database, clock }: ServerContext,
  account: Account,
): Promise<ActiveSession> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  const sessionId = await insertSession(database, account, {
    refreshTokenHash: computeSha256(refreshToken),
    expiresAt: getSessionExpiry(clock.getCurrentTime()),
  });
  if (!sessionId) throwInvalidCredentials();
  // Parsing removes the password hash and the other private columns.
  return { sessionId, refreshToken, user: userSchema.parse(account) };
}

export async function signIn(context: ServerContext, input: LoginInput): Promise<ActiveSession> {
  const account = await verifyCredentials(context, input);
  if (account.isPasswordTemporary) {
    throw new ApiError({
      code: 'password_change_required',
      message: 'the password is temporary; replace it through POST /auth/change-password',
    });
  }
  return startSession(context, account);
}

export async function changePassword(
  context: ServerContext,
  { username, currentPassword, newPassword }: ChangePasswordInput,
): Promise<ActiveSession> {
  const account = await verifyCredentials(context, { username, password: currentPassword });
  if (newPassword === currentPassword) {
    const message = 'newPassword must differ from currentPassword';
    throw new ApiError(createFieldViolation('validation_failed', 'newPassword', message));
  }
  const passwordHash = await replacePassword(context.database, account, {
    password: newPassword,
    isPasswordTemporary: false,
  });
  return startSession(context, { ...account, passwordHash });
}

/** The refresh token is not rotated, because a lost response would then sign the driver out. */
export async function refreshSession(
  { database, clock }: ServerContext,
  refreshToken: string,
): Promise<ActiveSession> {
  const currentTime = clock.getCurrentTime();
  const session = await extendSession(database, computeSha256(refreshToken), {
    currentTime,
    expiresAt: getSessionExpiry(currentTime),
  });
  if (!session)
    throw new ApiError({ code: 'invalid_token', message: 'refreshToken is unknown or expired' });

  const { sessionId, ...user } = session;
  assertUserIsActive(user);
  return { sessionId, refreshToken, user };
}

export function endSession({ database }: ServerContext, refreshToken: string): Promise<void> {
  return deleteSession(database, computeSha256(refreshToken));
}
