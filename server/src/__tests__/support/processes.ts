import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { signIn, type ApiCaller } from '../../../../dev/api-client';
import { TEST_PASSWORD } from '../../../../tests/support/api-accounts';
import type { TestUsers } from '../../../../tests/support/api-orders';
import { createTestDatabase } from '../../../../tests/support/test-database';
import { openDatabase } from '../../database/open-database';
import { createAccount } from '../../modules/auth/accounts.service';

type Settings = Record<string, string>;

interface RunningProgram {
  child: ChildProcess;
  output: { stdout: string; stderr: string };
  waitForExit(): Promise<{ exitCode: number | null; stdout: string; stderr: string }>;
}

export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 50_000, interval: 10 });
}

/** Runs an entry point of the server, such as `main.ts`, until it exits or the test ends. */
export function startProgram(
  entryPoint: string,
  settings: Settings,
  args: string[] = [],
): RunningProgram {
  const entryPath = path.join(import.meta.dirname, '../..', entryPoint);
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    env: { ...process.env, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitPromise = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitPromise;
  });
  return { child, output, waitForExit: () => exitPromise };
}

export async function startProductionServer(
  settings: Settings,
): Promise<RunningProgram & ApiCaller> {
  const program = startProgram('main.ts', settings);
  const baseUrl = await waitUntil(() => {
    if (program.child.exitCode !== null) throw new Error(program.output.stderr);
    return /listening at (http:[^"]+)/.exec(program.output.stdout)?.[1];
  });
  return { ...program, baseUrl };
}

/** Returns a port that was free a moment ago. */
export async function findClosedPort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Returns valid settings with an empty database, an empty directory and no SMTP server. */
export async function createProductionSettings(): Promise<Settings> {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-media-'));
  onTestFinished(async () => {
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });
  return {
    DATABASE_URL: database.url,
    JWT_SECRET: 'a-secret-of-exactly-32-character',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://127.0.0.1:${await findClosedPort()}`,
    MAIL_FROM: 'Kilopost <kilopost@example.com>',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
}

/** Creates the driver `driver` and the dispatcher `dispatcher` in the database, and signs both in. */
export async function createProductionUsers(
  settings: Settings,
  api: ApiCaller,
): Promise<TestUsers> {
  const database = await openDatabase(settings.DATABASE_URL);
  const sessions = (['driver', 'dispatcher'] as const).map(async role => {
    const login = { username: role, password: TEST_PASSWORD };
    const profile = { role, fullName: role, email: `${role}@example.com` };
    await createAccount(database, { ...login, ...profile, isPasswordTemporary: false });
    return signIn(api, login);
  });
  const [driver, dispatcher] = await Promise.all(sessions);
  await database.destroy();
  return { driver, dispatcher };
}
