import { DAY_MS, MINUTE_MS, sessionSchema } from '@kilopost/domain';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import {
  createDriver,
  createUser,
  fetchOrderPage,
  sendRequest,
  signIn,
  startTestServer,
  TEST_PASSWORD,
  updateUser,
  type ApiSession,
} from '../../../__tests__/support';
import { holdLock } from '../../../__tests__/support/database-locks';
import { updateAccount } from '../../users/users.repository';

const api = await startTestServer();
afterAll(api.stop);
afterEach(() => vi.useRealTimers());

const INVALID_TOKEN = { status: 401, code: 'invalid_token' };
const INVALID_CREDENTIALS = { status: 401, code: 'invalid_credentials' };
const ACCOUNT_DISABLED = { status: 403, code: 'account_disabled' };

async function refreshSession({ refreshToken }: ApiSession): Promise<ApiSession> {
  const session = await sendRequest(api, 'POST', '/auth/refresh', { refreshToken });
  return { ...sessionSchema.parse(session), baseUrl: api.baseUrl };
}

function changePassword(username: string, newPassword: string, currentPassword = TEST_PASSWORD) {
  return sendRequest(api, 'POST', '/auth/change-password', {
    username,
    currentPassword,
    newPassword,
  });
}

/** Sends the guesses in parallel and returns their statuses, sorted. */
async function guessPasswords(username: string, guessCount: number): Promise<number[]> {
  const guesses = Array.from({ length: guessCount }, () =>
    signIn(api, { username, password: 'wrong' }).catch(error => error.status),
  );
  return (await Promise.all(guesses)).sort();
}

describe('sign-in', () => {
  it('returns the user without private columns', async () => {
    const { password, ...user } = await createUser(api);

    const session = await sendRequest(api, 'POST', '/auth/login', {
      username: user.username,
      password,
    });

    expect(session).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user,
    });
  });

  it('ignores case and surrounding spaces in the username', async () => {
    const { id, password } = await createUser(api, { username: 'hung' });

    expect((await signIn(api, { username: ' HUNG ', password })).user.id).toBe(id);
  });

  it('answers an unknown username as it does a wrong password', async () => {
    const { username } = await createUser(api);
    const wrongPasswordError = await signIn(api, { username, password: 'wrong' }).catch(
      error => error,
    );

    const request = signIn(api, { username: 'unknown', password: 'wrong' });

    await expect(request).rejects.toMatchObject({
      ...INVALID_CREDENTIALS,
      message: wrongPasswordError.message,
    });
  });

  it.each([
    [TEST_PASSWORD, ACCOUNT_DISABLED],
    ['wrong', INVALID_CREDENTIALS],
  ])('to a disabled account with the password %j gives %j', async (password, refusal) => {
    const { username } = await createUser(api, { active: false });

    await expect(signIn(api, { username, password })).rejects.toMatchObject(refusal);
  });

  it('fails when the password is replaced between its check and the new session', async () => {
    const account = await createUser(api);
    const lock = await holdLock(api.databaseUrl, 'lock table attempt_counters');
    const outcome = signIn(api, account).catch(error => error);
    await lock.waitForBlockedRequests(1);

    await updateAccount(api.context.database, account.id, { passwordHash: 'replaced' });
    await lock.releaseLock();

    expect(await outcome).toMatchObject(INVALID_CREDENTIALS);
  });

  it('stores an argon2id password hash and no refresh token', async () => {
    const { user, refreshToken } = await createDriver(api);

    const row = await api.context.database
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'users.id')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toContain(refreshToken);
  });
});

describe('wrong passwords', () => {
  it.each([
    ['an existing', async () => (await createUser(api)).username],
    ['an unknown', async () => 'nobody'],
  ])('are limited to 10 for %s username, also in parallel', async (_name, getUsername) => {
    expect(await guessPasswords(await getUsername(), 12)).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);
  });

  it('do not block the correct password after 9', async () => {
    const account = await createUser(api);
    await guessPasswords(account.username, 9);

    expect((await signIn(api, account)).user.id).toBe(account.id);
  });

  it('block the correct password after 10', async () => {
    const account = await createUser(api);
    await guessPasswords(account.username, 10);

    await expect(signIn(api, account)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('are forgotten after 15 minutes', async () => {
    const account = await createUser(api);
    await guessPasswords(account.username, 10);

    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);

    expect((await signIn(api, account)).user.id).toBe(account.id);
  });
});

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const driver = await createDriver(api);

    vi.setSystemTime(Date.now() + 15 * MINUTE_MS + 1000);

    await expect(fetchOrderPage(driver)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it("are refused with another token's signature", async () => {
    const [first, second] = await Promise.all([createDriver(api), createDriver(api)]);
    const accessToken = first.accessToken.replace(/[^.]+$/, second.accessToken.split('.')[2]);

    await expect(fetchOrderPage({ ...first, accessToken })).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('carry a new role on the next request', async () => {
    const driver = await createDriver(api);

    await updateUser(api, driver.user.id, { role: 'dispatcher' });

    expect(await sendRequest(driver, 'GET', '/drivers')).toHaveProperty('drivers');
  });
});

describe('refresh tokens', () => {
  it('work again an hour after a refresh whose response was lost', async () => {
    const driver = await createDriver(api);
    await refreshSession(driver);
    vi.setSystemTime(Date.now() + 60 * MINUTE_MS);

    const session = await refreshSession(driver);

    expect(session.refreshToken).toBe(driver.refreshToken);
    expect(await fetchOrderPage(session)).toHaveProperty('orders');
  });

  it('expire after 30 days without use', async () => {
    const driver = await createDriver(api);

    vi.setSystemTime(Date.now() + 30 * DAY_MS);

    await expect(refreshSession(driver)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('count the 30 days from their last use', async () => {
    const driver = await createDriver(api);
    vi.setSystemTime(Date.now() + 29 * DAY_MS);
    await refreshSession(driver);

    vi.setSystemTime(Date.now() + 29 * DAY_MS);

    expect((await refreshSession(driver)).user).toEqual(driver.user);
  });
});

describe.each([
  ['a request', fetchOrderPage],
  ['a refresh', refreshSession],
])('%s', (_name, callApi) => {
  it('is refused once the account is disabled', async () => {
    const driver = await createDriver(api);

    await updateUser(api, driver.user.id, { active: false });

    await expect(callApi(driver)).rejects.toMatchObject(ACCOUNT_DISABLED);
  });

  it('is refused after sign-out', async () => {
    const driver = await createDriver(api);

    await sendRequest(api, 'POST', '/auth/logout', { refreshToken: driver.refreshToken });

    await expect(callApi(driver)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('is refused after a password change in another session', async () => {
    const driver = await createDriver(api);

    await changePassword(driver.user.username, 'a-new-password');

    await expect(callApi(driver)).rejects.toMatchObject(INVALID_TOKEN);
  });
});

describe('a temporary password', () => {
  it('does not sign in', async () => {
    const account = await createUser(api, { isPasswordTemporary: true });

    await expect(signIn(api, account)).rejects.toMatchObject({
      status: 403,
      code: 'password_change_required',
    });
  });

  it('is replaced by a password that signs in', async () => {
    const { id, username } = await createUser(api, { isPasswordTemporary: true });

    await changePassword(username, 'a-new-password');

    expect((await signIn(api, { username, password: 'a-new-password' })).user.id).toBe(id);
  });

  it.each([TEST_PASSWORD, 'short'])('is not replaced by %j', async newPassword => {
    const { username } = await createUser(api, { isPasswordTemporary: true });

    await expect(changePassword(username, newPassword)).rejects.toMatchObject({
      status: 400,
      fieldErrors: [{ path: 'newPassword' }],
    });
  });

  it('is not replaced when currentPassword is wrong', async () => {
    const { username } = await createUser(api, { isPasswordTemporary: true });

    const request = changePassword(username, 'a-new-password', 'wrong');

    await expect(request).rejects.toMatchObject(INVALID_CREDENTIALS);
  });
});
