import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { seedDatabase } from '../../dev/seed/seed-database';
import { buildServer } from '../../server/src/build-server';
import type { Database } from '../../server/src/database/connection';
import { openDatabase } from '../../server/src/database/open-database';
import { createAccount, type NewAccount } from '../../server/src/modules/auth/accounts.service';
import type { Mail } from '../../server/src/modules/auth/mailer';
import { createDiskMediaStore } from '../../server/src/modules/media/media-store';
import { updateAccount, type Account } from '../../server/src/modules/users/users.repository';
import { systemClock, type ServerContext } from '../../server/src/server-context';
import { createTestDatabase } from './test-database';

interface TestStorage {
  databaseName: string;
  databaseUrl: string;
  mediaDirectory: string;
  deleteStorage(): Promise<void>;
}

interface TestServerOptions extends Partial<Pick<ServerContext, 'clock' | 'mailer'>> {
  /** Data of which the server starts with a copy. */
  template?: TestStorage;
  logLevel?: string;
}

export interface TestServer extends Pick<TestStorage, 'databaseUrl' | 'mediaDirectory'> {
  baseUrl: string;
  context: ServerContext;
  /** Also deletes the database and the media directory. */
  stop(): Promise<void>;
}

async function createTestStorage(template?: TestStorage): Promise<TestStorage> {
  const templateName = template?.databaseName ?? process.env.TEST_TEMPLATE_DATABASE;
  const { name, url, drop } = await createTestDatabase(templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'kilopost-media-'));
  if (template) await cp(template.mediaDirectory, mediaDirectory, { recursive: true });
  return {
    databaseName: name,
    databaseUrl: url,
    mediaDirectory,
    async deleteStorage() {
      await drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

async function createTestContext(
  storage: TestStorage,
  sentMails: Mail[],
  logLevel = 'error',
): Promise<ServerContext> {
  return {
    database: await openDatabase(storage.databaseUrl),
    mailer: { sendMail: async mail => sentMails.push(mail) },
    mediaStore: createDiskMediaStore(storage.mediaDirectory),
    clock: systemClock,
    config: { jwtSecret: `jwt-secret-of-${storage.databaseName}`, logLevel },
  };
}

/** Gives tests in any process what an administrator and a mailbox would. */
function addTestRoutes(server: FastifyInstance, database: Database, sentMails: Mail[]): void {
  const undocumented = { schema: { hide: true } };
  server.post<{ Body: NewAccount }>('/test/users', undocumented, ({ body }) =>
    createAccount(database, body),
  );
  server.patch<{ Params: { id: string }; Body: Partial<Account> }>(
    '/test/users/:id',
    undocumented,
    async ({ params, body }, reply) => {
      await updateAccount(database, params.id, body);
      return reply.status(204).send();
    },
  );
  server.get('/test/mails', undocumented, async () => sentMails);
}

/** Seeding takes seconds, and copying its result a fraction of one. */
export async function createSeededTemplate(): Promise<TestStorage> {
  const storage = await createTestStorage();
  const context = await createTestContext(storage, []);
  await seedDatabase(context);
  await context.database.destroy();
  return storage;
}

/** Starts the real API in this process, on a free port, with its own database and media directory. */
export async function startTestServer({
  template,
  logLevel,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const storage = await createTestStorage(template);
  const sentMails: Mail[] = [];
  const context = { ...(await createTestContext(storage, sentMails, logLevel)), ...overrides };
  const server = await buildServer(context);
  addTestRoutes(server, context.database, sentMails);
  return {
    baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }),
    context,
    databaseUrl: storage.databaseUrl,
    mediaDirectory: storage.mediaDirectory,
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await context.database.destroy();
      await storage.deleteStorage();
    },
  };
}
