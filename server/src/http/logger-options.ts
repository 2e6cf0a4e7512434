import type { FastifyServerOptions } from 'fastify';

/** Logs a fixed list of fields, so that no password, token, code or coordinate can be among them. */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      // The query string is omitted because searchText can hold an address or coordinates.
      req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], remoteAddress: ip }),
      // Other fields are omitted because the `detail` of a PostgreSQL error holds the whole row.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
