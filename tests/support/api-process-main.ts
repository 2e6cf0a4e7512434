import { on } from 'node:events';
import { createSeededTemplate, startTestServer } from './test-server';

/** Sends the parent the server's address, and replaces the server at each message from it. */
async function main(): Promise<void> {
  // The channel also closes when the parent is killed, so no database is left behind.
  const resetRequests = on(process, 'message', { close: ['disconnect'] });
  process.once('SIGINT', () => process.connected && process.disconnect());
  const template = process.argv.includes('--seed') ? await createSeededTemplate() : undefined;
  while (process.connected) {
    const server = await startTestServer({ template });
    process.send?.(server.baseUrl);
    await resetRequests.next();
    await server.stop();
  }
  await template?.deleteStorage();
}

void main();
