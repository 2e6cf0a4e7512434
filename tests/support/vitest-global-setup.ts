import { createDatabase } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createTestDatabase } from './test-database';

/** Migrates one template database, which each test server of this run copies. */
export default async function createTemplateDatabase(): Promise<() => Promise<unknown>> {
  const template = await createTestDatabase();
  const database = createDatabase(template.url);
  await migrateDatabase(database);
  await database.destroy();

  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
