import { createPersistoid, getStoredState, purgeStoredState } from 'redux-persist';
import { ApiError, toError } from '../core/api-error';
import type { KeyValueStorage } from '../core/services/storage';

// `persistReducer` is not used: it overwrites the stored state after a slow or failed read, and
// it updates the store before the write, whose failure `flush` does not report.

function throwWriteError(cause: unknown): never {
  throw new ApiError({ code: 'storage_write_failed', message: toError(cause).message });
}

/** Resolves undefined for a missing key. Rejects on a failed read and on corrupt JSON. */
export function readPersistedState(
  storage: KeyValueStorage,
  key: string,
): Promise<object | undefined> {
  return getStoredState({ key, storage });
}

/** Resolves once `state` is on disk. Rejects with `storage_write_failed`. */
export function writePersistedState(
  storage: KeyValueStorage,
  key: string,
  state: object,
  formatVersion: number,
): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const setItem: KeyValueStorage['setItem'] = (storageKey, value) =>
      storage.setItem(storageKey, value).then(resolve, reject);
    const persistoid = createPersistoid({ key, storage: { ...storage, setItem } });
    persistoid.update({ ...state, _persist: { version: formatVersion, rehydrated: true } });
    void persistoid.flush();
  }).catch(throwWriteError);
}

export async function removePersistedState(storage: KeyValueStorage, key: string): Promise<void> {
  await purgeStoredState({ key, storage }).catch(throwWriteError);
}
