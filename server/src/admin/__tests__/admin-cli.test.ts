import { afterAll, describe, expect, it } from 'vitest';
import {
  createDriver,
  createUser,
  fetchOrderPage,
  signIn,
  startTestServer,
} from '../../__tests__/support';
import { createProductionSettings, startProgram } from '../../__tests__/support/processes';

const api = await startTestServer();
afterAll(api.stop);

function runAdmin(commandLine: string, databaseUrl = api.databaseUrl) {
  const settings = { DATABASE_URL: databaseUrl };
  return startProgram('admin/main.ts', settings, commandLine.split(' ')).waitForExit();
}

function getLastWord(text: string): string {
  return text.trim().replace(/^.*\s/s, '');
}

describe('create-user', () => {
  it('prints a temporary password as its last word', async () => {
    const { stdout } = await runAdmin('create-user --username Hung --full-name Hùng --role driver');

    const request = signIn(api, { username: 'hung', password: getLastWord(stdout) });

    await expect(request).rejects.toMatchObject({ code: 'password_change_required' });
  });

  it('works on an empty database', async () => {
    const { DATABASE_URL } = await createProductionSettings();

    const result = await runAdmin(
      'create-user --username lan --full-name Lan --role dispatcher',
      DATABASE_URL,
    );

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  });
});

it('update-user changes only the given fields, and clears an empty one', async () => {
  const account = await createUser(api, { fullName: 'Lê An', vehiclePlate: '51C-123.45' });

  await runAdmin(`update-user --username ${account.username} --role dispatcher --vehicle-plate=`);

  const { user } = await signIn(api, account);
  expect(user).toMatchObject({ fullName: 'Lê An', role: 'dispatcher', vehiclePlate: null });
});

it('disable-user blocks an open session', async () => {
  const driver = await createDriver(api);

  await runAdmin(`disable-user --username ${driver.user.username}`);

  await expect(fetchOrderPage(driver)).rejects.toMatchObject({ code: 'account_disabled' });
});

it('enable-user allows sign-in again', async () => {
  const account = await createUser(api, { active: false });

  await runAdmin(`enable-user --username ${account.username}`);

  expect((await signIn(api, account)).user.active).toBe(true);
});

it('reset-password replaces the sessions and the password with a temporary one', async () => {
  const driver = await createDriver(api);
  const { username } = driver.user;

  const { stdout } = await runAdmin(`reset-password --username ${username}`);

  const request = signIn(api, { username, password: getLastWord(stdout) });
  await expect(request).rejects.toMatchObject({ code: 'password_change_required' });
  await expect(fetchOrderPage(driver)).rejects.toMatchObject({ code: 'invalid_token' });
});

it('list-users prints one line per account', async () => {
  await createUser(api, { username: 'binh', vehiclePlate: '51D-730.45', active: false });

  const { stdout } = await runAdmin('list-users');

  expect(stdout).toMatch(/binh.*driver.*binh@example\.com.*51D-730\.45.*disabled/);
});

describe('errors', async () => {
  await createUser(api, { username: 'taken' });

  it.each([
    ['create-user --username TAKEN --full-name A --role driver', 'username taken already exists'],
    [
      'create-user --username new --full-name A --role admin',
      'Allowed choices are driver, dispatcher',
    ],
    ['update-user --username taken --email nowhere', 'Invalid email address'],
    ['update-user --username taken', 'specify at least one of'],
    ['disable-user --username nobody', 'username nobody does not exist'],
    ['export-expenses --start-date 08/01/2026', 'Expected YYYY-MM-DD'],
    [
      'export-expenses --start-date 2026-02-01 --end-date 2026-01-01 --output-file a.xlsx',
      'must not be after --end-date',
    ],
  ])('%s exits with 1 and "%s"', async (commandLine, message) => {
    const result = await runAdmin(commandLine);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(message) });
  });
});
