import { randomBytes } from 'node:crypto';
import { executeMaintenanceStatement, getDatabaseUrl } from '../../dev/database';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

/** The name is random, so several test runs can share a PostgreSQL server. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `kilopost_test_${randomBytes(8).toString('hex')}`;
  await executeMaintenanceStatement(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
