import path from 'node:path';
import { buildServer } from '../server/src/build-server';
import { openDatabase } from '../server/src/database/open-database';
import type { Mailer } from '../server/src/modules/auth/mailer';
import { createDiskMediaStore } from '../server/src/modules/media/media-store';
import { listAccounts } from '../server/src/modules/users/users.repository';
import { systemClock, type ServerContext } from '../server/src/server-context';
import { ensureDevDatabase } from './database';
import { seedDatabase } from './seed/seed-database';

const MEDIA_DIRECTORY = path.join(__dirname, '../.dev-data/media');

const consoleMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}\n`),
};

interface DevServer {
  baseUrl: string;
  stop(): Promise<void>;
}

/** Creates, migrates and seeds the development database as needed, and starts the API on it. */
export async function startDevServer({ port }: { port: number }): Promise<DevServer> {
  const database = await openDatabase(await ensureDevDatabase());
  const context: ServerContext = {
    database,
    mailer: consoleMailer,
    mediaStore: createDiskMediaStore(MEDIA_DIRECTORY),
    clock: systemClock,
    config: { jwtSecret: 'kilopost-development-only', logLevel: 'warn' },
  };
  const accounts = await listAccounts(database);
  if (accounts.length === 0) await seedDatabase(context);

  const server = await buildServer(context);
  server.addHook('onClose', () => database.destroy());
  return { baseUrl: await server.listen({ host: '127.0.0.1', port }), stop: () => server.close() };
}
