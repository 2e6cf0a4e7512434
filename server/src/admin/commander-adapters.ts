import { InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';
import type { Database } from '../database/connection';
import { openDatabase } from '../database/open-database';
import { databaseSettingsSchema, readSettings } from '../settings';

/** Returns a commander option parser that validates and normalizes the value with `schema`. */
export function createOptionParser<Value>(schema: ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(issue => issue.message).join('; '));
  };
}

/** Returns a commander action that runs `command` on the database and prints its result. */
export function createAction<Options>(
  command: (database: Database, options: Options) => Promise<string | object[]>,
): (options: Options) => Promise<void> {
  return async options => {
    const database = await openDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
    try {
      // console.table prints a list as a table, and a string as it is.
      console.table(await command(database, options));
    } finally {
      await database.destroy();
    }
  };
}
