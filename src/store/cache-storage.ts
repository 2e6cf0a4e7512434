import { orderSchema } from '@kilopost/domain';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { KeyValueStorage } from '../core/services/storage';
import { activitySlice, type ActivityState } from './activity.slice';
import { createOrdersState } from './orders.slice';
import { readPersistedState, removePersistedState, writePersistedState } from './persisted-state';
import type { RootState } from './root-reducer';

const CACHE_FORMAT_VERSION = 1;

const orderIndexSchema = z.object({
  ids: z.array(z.string()),
  cancellationNoticeIds: z.array(z.string()),
});

const activitySchema: z.ZodType<ActivityState> = z.object({
  lastSyncedAt: z.string().nullable(),
  lastPosition: z
    .object({
      lat: z.number(),
      lng: z.number(),
      accuracyM: z.number(),
      isMocked: z.boolean(),
      timestampMs: z.number(),
    })
    .nullable(),
});

type CachedState = Pick<RootState, 'orders' | 'activity'>;

/** Calls must not overlap. */
interface CacheStorage {
  /** Omits whatever is unreadable, because the server can supply it again. */
  readCache: () => Promise<CachedState>;
  /** Writes only the keys that changed. Rejects with `storage_write_failed`. */
  writeCache: (state: CachedState) => Promise<void>;
  deleteCache: () => Promise<void>;
}

/** Each order has its own key, so the cost of a change does not grow with the number of orders. */
export function createCacheStorage(storage: KeyValueStorage, userId: string): CacheStorage {
  const indexKey = `${userId}:order-index`;
  const activityKey = `${userId}:activity`;
  const getOrderKey = (orderId: string): string => `${userId}:order:${orderId}`;
  /** What each known key holds on disk; undefined when it is missing or unreadable. */
  const storedValues = new Map<string, object | undefined>();

  async function readValue<Value extends object>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    const storedState = await readPersistedState(storage, key).catch(() => undefined);
    const value = schema.safeParse(storedState).data;
    storedValues.set(key, value);
    return value;
  }

  async function writeValue(key: string, value: object): Promise<void> {
    if (shallowEqual(storedValues.get(key), value)) return;
    await writePersistedState(storage, key, value, CACHE_FORMAT_VERSION);
    storedValues.set(key, value);
  }

  async function removeValuesExcept(retainedKeys: string[]): Promise<void> {
    const retainedKeySet = new Set(retainedKeys);
    for (const key of storedValues.keys()) {
      if (retainedKeySet.has(key)) continue;
      await removePersistedState(storage, key);
      storedValues.delete(key);
    }
  }

  return {
    readCache: async () => {
      const [index, activity = activitySlice.getInitialState()] = await Promise.all([
        readValue(indexKey, orderIndexSchema),
        readValue(activityKey, activitySchema),
      ]);
      const { ids = [], cancellationNoticeIds = [] } = index ?? {};
      const values = await Promise.all(ids.map(id => readValue(getOrderKey(id), orderSchema)));
      const orders = values.filter(order => order !== undefined);
      const noticeIds = cancellationNoticeIds.filter(id => orders.some(order => order.id === id));
      return { orders: createOrdersState(orders, noticeIds), activity };
    },

    // The index names every order key at all times, so an interruption leaves no orphan key.
    writeCache: async ({ orders: { entities, ...index }, activity }) => {
      await removeValuesExcept([indexKey, activityKey, ...index.ids.map(getOrderKey)]);
      await writeValue(indexKey, index);
      for (const order of Object.values(entities)) await writeValue(getOrderKey(order.id), order);
      await writeValue(activityKey, activity);
    },

    deleteCache: async () => {
      await removeValuesExcept([indexKey]);
      await removeValuesExcept([]);
    },
  };
}
