import { Migrator } from 'kysely';
import { createDatabase, type Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as orders from './migrations/002-orders';
import * as expensesAndEvidence from './migrations/003-expenses-and-evidence';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-orders': orders,
  '003-expenses-and-evidence': expensesAndEvidence,
};

/** Connects and applies pending migrations under an advisory lock, so instances may start together. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabase(databaseUrl);
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return database;

  await database.destroy();
  // A host name with several addresses fails with one error for each, and no message of its own.
  const cause = error instanceof AggregateError ? error.errors[0] : error;
  throw new Error(`DATABASE_URL: cannot open the database. ${cause}`, { cause });
}
