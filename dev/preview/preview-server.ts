import type { RequestListener } from 'node:http';
import path from 'node:path';
import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';

export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = 8090;
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;
/** public/index.html requests the same path. */
export const BUNDLE_URL = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`;

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const METRO_CONFIG_PATH = path.join(__dirname, 'metro.config.js');

const DIRECTORY_BY_URL_PREFIX = {
  '/': 'dev/preview/public',
  '/tiles/': 'map/tiles',
  '/leaflet/': 'node_modules/leaflet/dist',
  '/roboto/': 'node_modules/@fontsource/roboto',
  '/ionicons/': 'node_modules/@react-native-vector-icons/ionicons/fonts',
};

/** Serves the page, its bundle and the API (below /api) from one origin, so the API needs no CORS. */
export function buildPreviewServer(apiUrl: string, serveBundle: RequestListener): FastifyInstance {
  const server = fastify({ forceCloseConnections: true });

  server.register(fastifyHttpProxy, { upstream: apiUrl, prefix: '/api' });
  for (const [prefix, directory] of Object.entries(DIRECTORY_BY_URL_PREFIX)) {
    const root = path.join(PROJECT_ROOT, directory);
    server.register(fastifyStatic, { root, prefix, decorateReply: false });
  }
  server.get('/dev/preview/*', (request, reply) => {
    reply.hijack();
    serveBundle(request.raw, reply.raw);
  });
  // Playwright reuses a running preview's bundle only when it was built from the same checkout.
  server.get('/project-root', () => PROJECT_ROOT);

  return server;
}
