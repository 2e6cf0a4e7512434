import type { Database } from '../../database/connection';

export interface CounterKey {
  kind: 'wrong_password' | 'reset_code_request' | 'reset_code_attempt';
  username: string;
}

/** Returns the new count. `expiresAt` applies only when this attempt starts a new counter. */
export async function incrementAttemptCount(
  database: Database,
  key: CounterKey,
  { currentTime, expiresAt }: { currentTime: Date; expiresAt: Date },
): Promise<number> {
  await database
    .deleteFrom('attemptCounters')
    .where('expiresAt', '<=', currentTime.toISOString())
    .execute();
  const { attemptCount } = await database
    .insertInto('attemptCounters')
    .values({ ...key, attemptCount: 1, expiresAt: expiresAt.toISOString() })
    .onConflict(conflict =>
      conflict.columns(['kind', 'username']).doUpdateSet(builder => ({
        attemptCount: builder('attemptCounters.attemptCount', '+', 1),
      })),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

export async function getAttemptCount(
  database: Database,
  key: CounterKey,
  currentTime: Date,
): Promise<number> {
  const counter = await database
    .selectFrom('attemptCounters')
    .select('attemptCount')
    .where(builder => builder.and(key))
    .where('expiresAt', '>', currentTime.toISOString())
    .executeTakeFirst();
  return counter?.attemptCount ?? 0;
}

export async function deleteAttemptCounter(database: Database, key: CounterKey): Promise<void> {
  await database
    .deleteFrom('attemptCounters')
    .where(builder => builder.and(key))
    .execute();
}
