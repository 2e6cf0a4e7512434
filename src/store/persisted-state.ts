import { createPersistoid, getStoredState, purgeStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../core/services/storage';

// `persistReducer` is not used: it overwrites the stored state after a slow or failed read, and
// it updates the store before the write, whose failure `flush` does not report.

/** Resolves undefined for a missing key. Rejects on a failed read and on corrupt JSON. */
export function readPersistedState(
  storage: KeyValueStorage,
  key: string,
): Promise<object | undefined> {
  return getStoredState({ key, storage });
}

/** Resolves once `state` is on disk, with `version` as its format version. */
export function writePersistedState(
  storage: KeyValueStorage,
  key: string,
  state: object,
  version: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const setItem: KeyValueStorage['setItem'] = (storageKey, value) =>
      storage.setItem(storageKey, value).then(resolve, reject);
    const persistoid = createPersistoid({ key, storage: { ...storage, setItem } });
    persistoid.update({ ...state, _persist: { version, rehydrated: true } });
    void persistoid.flush();
  });
}

export async function removePersistedState(storage: KeyValueStorage, key: string): Promise<void> {
  await purgeStoredState({ key, storage });
}
