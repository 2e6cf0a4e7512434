import { once } from 'node:events';
import { createServer } from 'node:net';
import { loadConfig, runMetro } from 'metro';
import {
  buildPreviewServer,
  BUNDLE_URL,
  METRO_CONFIG_PATH,
  PREVIEW_HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './preview/preview-server';
import { startDevServer } from './server';

const API_PORT = 3000;

async function exitIfPortIsTaken(port: number): Promise<void> {
  const server = createServer().listen(port, PREVIEW_HOST);
  try {
    await once(server, 'listening');
  } catch {
    console.error(
      `Port ${port} is in use, perhaps by another npm run dev. Stop that process first.`,
    );
    process.exit(1);
  }
  await once(server.close(), 'close');
}

function printInstructions(apiUrl: string): void {
  console.log(`
Kilopost is running. Ctrl-C stops it.

  Preview      ${PREVIEW_URL}
  API          ${apiUrl}
  Test logins  beside the phone in the preview, and in dev/seed/test-logins.ts

To run the phone app against this API, run npm start and then:

  Android      npm run android
  iOS          npm run ios (after pod install; see docs/phone-builds.md)
`);
}

async function runDevelopmentServers(): Promise<void> {
  await exitIfPortIsTaken(API_PORT);
  await exitIfPortIsTaken(PREVIEW_PORT);

  const api = await startDevServer({ port: API_PORT });
  console.log('Bundling the preview. The first run takes about a minute.');
  const metro = await runMetro(await loadConfig({ config: METRO_CONFIG_PATH }));
  const preview = buildPreviewServer(api.baseUrl, (request, response) =>
    metro.processRequest(request, response, () => response.writeHead(404).end()),
  );
  await preview.listen({ host: PREVIEW_HOST, port: PREVIEW_PORT });

  // npm forwards Ctrl-C, so the signal can arrive more than once.
  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  // Builds the bundle now, so that the first page load is quick. Metro prints any build error.
  const bundlePromise = fetch(BUNDLE_URL).then(response => response.arrayBuffer());
  await Promise.race([bundlePromise.then(() => printInstructions(api.baseUrl)), stopSignal]);

  await stopSignal;
  await preview.close();
  await Promise.all([metro.end(), api.stop()]);
  process.exit(0);
}

void runDevelopmentServers();
