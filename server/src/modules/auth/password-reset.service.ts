import { createHmac, randomInt } from 'node:crypto';
import { MINUTE_MS, RESET_CODE_LENGTH, type ResetPasswordInput } from '@kilopost/domain';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findAccount } from '../users/users.repository';
import { replacePassword } from './accounts.service';
import { deleteAttemptCounter } from './attempt-counters.repository';
import { consumeAttempt, RESET_CODE_LIFETIME_MS } from './attempt-limits.service';
import type { Mail } from './mailer';
import { consumeResetCode, saveResetCode } from './reset-codes.repository';

/** The hash is keyed because a plain hash of six digits is reversed by trying them all. */
function hashResetCode({ config }: ServerContext, code: string): string {
  return createHmac('sha256', config.jwtSecret).update(code).digest('hex');
}

/** The server does not know the user's language, so the message has both. */
function createResetMail(email: string, code: string): Mail {
  const lifetimeMinutes = RESET_CODE_LIFETIME_MS / MINUTE_MS;
  return {
    to: email,
    subject: 'Kilopost: mã đặt lại mật khẩu / password reset code',
    text: [
      code,
      `Nhập mã này trong ứng dụng Kilopost để đặt mật khẩu mới. Mã có hiệu lực trong ${lifetimeMinutes} phút. Nếu bạn không yêu cầu, hãy bỏ qua thư này.`,
      `Enter this code in the Kilopost app to set a new password. It is valid for ${lifetimeMinutes} minutes. If you did not ask for it, ignore this message.`,
    ].join('\n\n'),
  };
}

export async function requestResetCode(
  context: ServerContext,
  username: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, mailer, clock } = context;
  await consumeAttempt(context, { kind: 'reset_code_request', username });
  await deleteAttemptCounter(database, { kind: 'reset_code_attempt', username });

  const account = await findAccount(database, username);
  if (!account?.active || !account.email) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await saveResetCode(database, {
    userId: account.id,
    codeHash: hashResetCode(context, code),
    expiresAt: new Date(clock.getCurrentTime().getTime() + RESET_CODE_LIFETIME_MS).toISOString(),
  });
  // Not awaited: an SMTP delay or failure in the response would reveal that the account exists.
  mailer
    .sendMail(createResetMail(account.email, code))
    .catch(error => logger.error({ err: error, userId: account.id }, 'reset code was not sent'));
}

export async function resetPassword(
  context: ServerContext,
  { username, code, newPassword }: ResetPasswordInput,
): Promise<void> {
  const { database, clock } = context;
  await consumeAttempt(context, { kind: 'reset_code_attempt', username });

  const codeHash = hashResetCode(context, code);
  const id = await consumeResetCode(database, { username, codeHash }, clock.getCurrentTime());
  if (!id)
    throw new ApiError({ code: 'invalid_reset_code', message: 'code is wrong, used or expired' });
  await replacePassword(
    database,
    { id, username },
    { password: newPassword, isPasswordTemporary: false },
  );
}
