import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@kilopost/domain';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDriver,
  createUser,
  fetchOrderPage,
  fetchResetCode,
  sendRequest,
  signIn,
  startTestServer,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);
afterEach(() => vi.useRealTimers());

const NEW_PASSWORD = 'a-new-password';
const WRONG_CODE = 'abcdef';
const INVALID_CODE = { status: 400, code: 'invalid_reset_code' };

async function requestCode(username: string) {
  await sendRequest(api, 'POST', '/auth/forgot-password', { username });
  return fetchResetCode(api, username);
}

function resetPassword(username: string, code: string | undefined) {
  return sendRequest(api, 'POST', '/auth/reset-password', {
    username,
    code,
    newPassword: NEW_PASSWORD,
  });
}

/** Returns the error code of each request, or "ok". */
async function repeatRequest(requestCount: number, sendOne: () => Promise<unknown>) {
  const outcomes: string[] = [];
  while (outcomes.length < requestCount)
    outcomes.push(
      await sendOne().then(
        () => 'ok',
        error => error.code,
      ),
    );
  return outcomes;
}

it('sets a new password with a code that is 9 minutes old', async () => {
  const { id, username } = await createUser(api, { isPasswordTemporary: true });
  const code = await requestCode(username);
  vi.setSystemTime(Date.now() + 9 * MINUTE_MS);

  await resetPassword(username, code);

  expect((await signIn(api, { username, password: NEW_PASSWORD })).user.id).toBe(id);
});

it.each([
  ['is 10 minutes old', () => vi.setSystemTime(Date.now() + 10 * MINUTE_MS)],
  ['has been used', resetPassword],
])('refuses a code that %s', async (_name, invalidateCode) => {
  const { username } = await createUser(api);
  const code = await requestCode(username);

  await invalidateCode(username, code);

  await expect(resetPassword(username, code)).rejects.toMatchObject(INVALID_CODE);
});

it("refuses another user's code", async () => {
  const [owner, other] = await Promise.all([createUser(api), createUser(api)]);
  const code = await requestCode(owner.username);

  await expect(resetPassword(other.username, code)).rejects.toMatchObject(INVALID_CODE);
});

it('ends existing sessions', async () => {
  const driver = await createDriver(api);
  const { username } = driver.user;

  await resetPassword(username, await requestCode(username));

  await expect(fetchOrderPage(driver)).rejects.toMatchObject({ code: 'invalid_token' });
});

it('lifts a lockout for wrong passwords', async () => {
  const { id, username } = await createUser(api);
  await repeatRequest(10, () => signIn(api, { username, password: 'wrong' }));

  await resetPassword(username, await requestCode(username));

  expect((await signIn(api, { username, password: NEW_PASSWORD })).user.id).toBe(id);
});

it.each([{ active: false }, { email: null }])(
  'sends no code to an account with %j',
  async fields => {
    const { username } = await createUser(api, fields);
    const sendMail = vi.spyOn(api.context.mailer, 'sendMail').mockClear();

    await requestCode(username);

    expect(sendMail).not.toHaveBeenCalled();
  },
);

describe('after 5 wrong codes', () => {
  async function exhaustAttempts() {
    const { username } = await createUser(api);
    const code = await requestCode(username);
    await repeatRequest(5, () => resetPassword(username, WRONG_CODE));
    return { username, code };
  }

  it('refuses the correct code', async () => {
    const { username, code } = await exhaustAttempts();

    await expect(resetPassword(username, code)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('accepts a new code', async () => {
    const { username } = await exhaustAttempts();

    await expect(resetPassword(username, await requestCode(username))).resolves.toBeUndefined();
  });
});

describe.each([
  ['an existing', async () => (await createUser(api)).username],
  ['an unknown', async () => randomUUID()],
])('%s username', (_name, getUsername) => {
  it('has 5 attempts per code', async () => {
    const username = await getUsername();
    await requestCode(username);

    const outcomes = await repeatRequest(6, () => resetPassword(username, WRONG_CODE));

    expect(outcomes).toEqual([...Array(5).fill('invalid_reset_code'), 'rate_limited']);
  });

  it('may request 5 codes a day', async () => {
    const username = await getUsername();

    const outcomes = await repeatRequest(6, () => requestCode(username));

    expect(outcomes).toEqual([...Array(5).fill('ok'), 'rate_limited']);
  });
});

it.each([
  ['/auth/reset-password', 'rate_limited'],
  ['/auth/refresh', 'validation_failed'],
])("answers one client's 301st request to %s in a minute with %s", async (path, code) => {
  const freshApi = await startTestServer();
  onTestFinished(freshApi.stop);
  vi.setSystemTime(Date.now());

  const outcomes = await repeatRequest(301, () => sendRequest(freshApi, 'POST', path, {}));

  expect(outcomes.slice(-2)).toEqual(['validation_failed', code]);
});
