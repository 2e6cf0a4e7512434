import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { enablePreparedStatements } from './prepared-statements';
import type { Tables } from './tables';

/** Shorter than the app's request timeout, so that overload is answered with a 503. */
const CONNECTION_TIMEOUT_MS = 5000;

/** After this time PostgreSQL releases the order locks of an instance whose host has failed. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

function createTypeParsers(): TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = types.builtins;
  const parseTimestamp: (text: string) => Date = types.getTypeParser(TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  // By default pg reads a date as local midnight, which is the previous day in UTC.
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

function ignoreConnectionError(): void {
  // Without a listener, a lost connection ends the process. The pool discards the connection,
  // and a query that was using it rejects with the same error.
}

export function createDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  return new Kysely({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
