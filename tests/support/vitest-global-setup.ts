import { openDatabase } from '../../server/src/database/open-database';
import { createTestDatabase } from './test-database';

/** Migrates one template database, which each test server of this run copies. */
export default async function createTemplateDatabase(): Promise<() => Promise<unknown>> {
  const template = await createTestDatabase();
  const database = await openDatabase(template.url);
  await database.destroy();

  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
