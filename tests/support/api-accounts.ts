import { randomUUID } from 'node:crypto';
import { userSchema, type User } from '@kilopost/domain';
import { z } from 'zod';
import {
  fetchResource,
  sendRequest,
  signIn,
  type ApiCaller,
  type ApiSession,
} from '../../dev/api-client';
import type { NewAccount } from '../../server/src/modules/auth/accounts.service';

export const TEST_PASSWORD = 'correct-password';

export type TestAccount = User & { password: string };

/** The default is an active driver with a random username and the address `<username>@example.com`. */
export async function createUser(
  api: ApiCaller,
  fields: Partial<NewAccount> = {},
): Promise<TestAccount> {
  const { username = `user-${randomUUID()}`, password = TEST_PASSWORD } = fields;
  const user = await sendRequest(api, 'POST', '/test/users', {
    username,
    password,
    fullName: 'Nguyễn Văn A',
    role: 'driver',
    vehiclePlate: '51C-123.45',
    email: `${username}@example.com`,
    isPasswordTemporary: false,
    ...fields,
  });
  return { ...userSchema.parse(user), password };
}

export async function updateUser(
  api: ApiCaller,
  userId: string,
  changes: Partial<User>,
): Promise<void> {
  await sendRequest(api, 'PATCH', `/test/users/${userId}`, changes);
}

/** Creates a driver and signs in. */
export async function createDriver(
  api: ApiCaller,
  fields?: Partial<NewAccount>,
): Promise<ApiSession> {
  return signIn(api, await createUser(api, fields));
}

/** Creates a dispatcher and signs in. */
export async function createDispatcher(
  api: ApiCaller,
  fields?: Partial<NewAccount>,
): Promise<ApiSession> {
  const defaults = { role: 'dispatcher', fullName: 'Trần Thị Lan', vehiclePlate: null } as const;
  return signIn(api, await createUser(api, { ...defaults, ...fields }));
}

/** Returns the code in the latest mail to `<username>@example.com`. */
export async function fetchResetCode(
  api: ApiCaller,
  username: string,
): Promise<string | undefined> {
  const mailsSchema = z.array(z.object({ to: z.string(), text: z.string() }));
  const mails = await fetchResource(api, '/test/mails', mailsSchema);
  return mails.findLast(mail => mail.to === `${username}@example.com`)?.text.match(/\d{6}/)?.[0];
}
