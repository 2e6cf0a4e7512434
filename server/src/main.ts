import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { buildServer } from './build-server';
import { openDatabase } from './database/open-database';
import { createSmtpMailer } from './modules/auth/mailer';
import { createDiskMediaStore } from './modules/media/media-store';
import { systemClock } from './server-context';
import { readSettings, serverSettingsSchema } from './settings';

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY: must be a writable directory. ${cause}`, { cause });
  }
}

/** Finishes open requests. The process then exits because nothing is left to wait for. */
async function closeServer(server: FastifyInstance, signal: string): Promise<void> {
  server.log.info({ signal }, 'closing');
  // Otherwise a connection whose request is still open stays for the whole keep-alive timeout.
  server.server.keepAliveTimeout = 1;
  await server.close();
}

async function main(): Promise<void> {
  const settings = readSettings(serverSettingsSchema);
  await prepareMediaDirectory(settings.MEDIA_DIRECTORY);
  const database = await openDatabase(settings.DATABASE_URL);

  const server = await buildServer({
    database,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIRECTORY),
    clock: systemClock,
    config: {
      jwtSecret: settings.JWT_SECRET,
      logLevel: settings.LOG_LEVEL,
      trustProxy: settings.TRUST_PROXY,
    },
  });
  server.addHook('onClose', () => database.destroy());
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => closeServer(server, signal));
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`The Kilopost server cannot start.\n${error.message}`);
  process.exit(1);
});
