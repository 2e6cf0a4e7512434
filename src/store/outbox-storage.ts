import { createMigrate } from 'redux-persist';
import { z } from 'zod';
import { ApiError, toError } from '../core/api-error';
import type { KeyValueStorage } from '../core/services/storage';
import { outboxItemSchema, type OutboxItem } from './outbox-item';
import { OUTBOX_FORMAT_VERSION, OUTBOX_MIGRATIONS } from './outbox-migrations';
import { readPersistedState, writePersistedState } from './persisted-state';

// After a downgrade, rewriting a newer format would drop the fields unknown to this release.
const knownFormatSchema = z.looseObject({
  _persist: z.object({ version: z.int().max(OUTBOX_FORMAT_VERSION), rehydrated: z.boolean() }),
});
const currentFormatSchema = z.object({ items: z.array(outboxItemSchema) });
const migrateOutbox = createMigrate(OUTBOX_MIGRATIONS);

function getOutboxKey(userId: string): string {
  return `${userId}:outbox`;
}

/** Rejects with `storage_read_failed` rather than treating an unreadable outbox as empty. */
export async function readOutbox(storage: KeyValueStorage, userId: string): Promise<OutboxItem[]> {
  try {
    const storedState = await readPersistedState(storage, getOutboxKey(userId));
    if (storedState === undefined) return [];
    const state = await migrateOutbox(knownFormatSchema.parse(storedState), OUTBOX_FORMAT_VERSION);
    return currentFormatSchema.parse(state).items;
  } catch (error) {
    throw new ApiError({ code: 'storage_read_failed', message: toError(error).message });
  }
}

export function writeOutbox(
  storage: KeyValueStorage,
  userId: string,
  items: OutboxItem[],
): Promise<void> {
  return writePersistedState(storage, getOutboxKey(userId), { items }, OUTBOX_FORMAT_VERSION);
}
