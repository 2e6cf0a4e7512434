import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { openDatabase } from '../database/open-database';
import { createCheckIn, createStartedOrder, sendRequest, signIn, TEST_PASSWORD } from './support';
import {
  createProductionSettings,
  createProductionUsers,
  startProductionServer,
  waitUntil,
} from './support/processes';
import { startSmtpInbox } from './support/smtp-inbox';

const username = 'driver';
const newPassword = 'a-new-password';

async function startServerWithUsers(overrides: Record<string, string> = {}) {
  const settings = { ...(await createProductionSettings()), ...overrides };
  const server = await startProductionServer(settings);
  return { settings, server, users: await createProductionUsers(settings, server) };
}

describe('mail', () => {
  it("sends a working reset code to the account's address by SMTP", async () => {
    const inbox = await startSmtpInbox();
    const { server } = await startServerWithUsers({ SMTP_URL: inbox.url });

    await sendRequest(server, 'POST', '/auth/forgot-password', { username });
    const { recipient, content, code } = await inbox.waitForMail();
    await sendRequest(server, 'POST', '/auth/reset-password', { username, code, newPassword });

    expect(recipient).toBe('driver@example.com');
    expect(content).toContain('From: Kilopost <kilopost@example.com>');
    await expect(signIn(server, { username, password: newPassword })).resolves.toHaveProperty(
      'accessToken',
    );
  });

  it('answers 204 and logs the failure when the SMTP server is unreachable', async () => {
    const { server } = await startServerWithUsers();

    await sendRequest(server, 'POST', '/auth/forgot-password', { username });

    const logLine = await waitUntil(
      () => /.*reset code was not sent/.exec(server.output.stdout)?.[0],
    );
    expect(logLine).toContain('ECONNREFUSED');
  });
});

describe('logs', () => {
  it("have a request's path and status in one line", async () => {
    const { server, users } = await startServerWithUsers();

    await sendRequest(users.dispatcher, 'GET', '/drivers');

    const logLine = await waitUntil(() => /.*\/drivers.*\n/.exec(server.output.stdout)?.[0]);
    expect(JSON.parse(logLine)).toMatchObject({
      req: { method: 'GET', url: '/drivers' },
      res: { statusCode: 200 },
    });
  });

  it('hold no password, token, code or coordinate at the trace level', async () => {
    const inbox = await startSmtpInbox();
    const { server, users } = await startServerWithUsers({
      SMTP_URL: inbox.url,
      LOG_LEVEL: 'trace',
    });
    const { driver, dispatcher, pickup } = await createStartedOrder(users);
    const { accessToken, refreshToken } = driver;
    await createCheckIn(driver, pickup);
    await sendRequest(dispatcher, 'GET', `/stops?searchText=${pickup.lat}`);
    await sendRequest(server, 'POST', '/auth/refresh', { refreshToken });
    await sendRequest(server, 'POST', '/auth/forgot-password', { username });
    const { code } = await inbox.waitForMail();
    await sendRequest(server, 'POST', '/auth/reset-password', { username, code, newPassword });

    server.child.kill('SIGTERM');
    const { stdout } = await server.waitForExit();

    const secrets = [TEST_PASSWORD, newPassword, accessToken, refreshToken, code, pickup.lat];
    expect(stdout).toContain('"url":"/auth/reset-password"');
    expect(secrets.filter(secret => new RegExp(`\\b${secret}\\b`).test(stdout))).toEqual([]);
  });

  it('omit the row that a database error quotes', async () => {
    const { settings, server, users } = await startServerWithUsers();
    const { driver, pickup } = await createStartedOrder(users);
    const database = await openDatabase(settings.DATABASE_URL);
    await sql`alter table check_ins add constraint refuse_all check (false)`.execute(database);
    await database.destroy();

    await expect(createCheckIn(driver, pickup)).rejects.toThrow(/^internal server error$/);

    const logLine = await waitUntil(() => /.*refuse_all.*\n/.exec(server.output.stdout)?.[0]);
    expect(logLine).not.toContain(String(pickup.lat));
  });
});
