import { Migrator } from 'kysely';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as orders from './migrations/002-orders';
import * as expensesAndEvidence from './migrations/003-expenses-and-evidence';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-orders': orders,
  '003-expenses-and-evidence': expensesAndEvidence,
};

/** Applies pending migrations. Kysely holds an advisory lock, so instances may start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
