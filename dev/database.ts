import { config as loadEnvironmentFile } from 'dotenv';
import { Client, DatabaseError, escapeIdentifier, type QueryResult } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kilopost_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function readDatabaseUrl(): URL {
  loadEnvironmentFile({ quiet: true });
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2)
    exitWithMessage('DATABASE_URL must have the form postgres://user:password@host:port/database.');
  return url;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = readDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

function exitWithDatabaseError(client: Client, { code, message }: NodeJS.ErrnoException): never {
  const cause = code === 'ECONNREFUSED' ? 'connection refused' : message;
  exitWithMessage(
    `Cannot use PostgreSQL at ${client.host}:${client.port}: ${cause}. Check that it is running, or set DATABASE_URL in the environment or in .env.`,
  );
}

/** Runs a statement such as CREATE DATABASE. Exits with one message if PostgreSQL is unusable. */
export async function executeMaintenanceStatement(
  statement: string,
  values?: string[],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => exitWithDatabaseError(client, error));
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE)
      exitWithDatabaseError(client, error);
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates the database that DATABASE_URL names unless it exists, and returns its URL. */
export async function ensureDevDatabase(): Promise<string> {
  const url = readDatabaseUrl();
  const name = decodeURIComponent(url.pathname.slice(1));
  const { rowCount } = await executeMaintenanceStatement(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await executeMaintenanceStatement(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return url.href;
}
