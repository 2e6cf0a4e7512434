import { configureStore, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { ApiError } from '../core/api-error';
import type { KeyValueStorage } from '../core/services/storage';
import { createCacheStorage } from './cache-storage';
import type { OutboxItem } from './outbox-item';
import { readOutbox, writeOutbox } from './outbox-storage';
import { outboxSlice } from './outbox.slice';
import { rootReducer, type RootState } from './root-reducer';

export interface UserStore extends Store<RootState> {
  /**
   * The only way to change the outbox. Changes run one at a time and reach the store after the
   * disk, so nothing shows or sends an item that a crash could lose.
   */
  changeOutbox: (getNextItems: (items: OutboxItem[]) => OutboxItem[]) => Promise<void>;
  /** Resolves once the orders now in the store are on disk. */
  flushCache: () => Promise<void>;
  /** Finishes the writes already requested and refuses later ones with `session_ended`. */
  closeStore: (options: { shouldDeleteCache: boolean }) => Promise<void>;
}

/** Rejects with `storage_read_failed`, having written nothing, when the outbox is unreadable. */
export async function createUserStore(
  userId: string,
  storage: KeyValueStorage,
): Promise<UserStore> {
  const cacheStorage = createCacheStorage(storage, userId);
  const [items, cachedState] = await Promise.all([
    readOutbox(storage, userId),
    cacheStorage.readCache(),
  ]);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...cachedState, outbox: { items } },
    // Both development checks traverse every cached order on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const writeMutex = new Mutex();
  let isClosed = false;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) throw new ApiError({ code: 'session_ended', message: 'the store is closed' });
    await writeMutex.runExclusive(write);
  }

  return {
    ...store,
    changeOutbox: getNextItems =>
      runWrite(async () => {
        const nextItems = getNextItems(store.getState().outbox.items);
        await writeOutbox(storage, userId, nextItems);
        store.dispatch(outboxSlice.actions.outboxWritten(nextItems));
      }),
    flushCache: () => runWrite(() => cacheStorage.writeCache(store.getState())),
    closeStore: async ({ shouldDeleteCache }) => {
      isClosed = true;
      await writeMutex.runExclusive(async () => {
        if (shouldDeleteCache) await cacheStorage.deleteCache();
      });
    },
  };
}
