import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../core/services/storage';

const SERVICE = 'com.kilopost.app.session';
// Android rejects an empty account name.
const ACCOUNT_NAME = 'session';
// iOS keeps keychain entries after an uninstall, but deletes this key with the app's other data.
const INSTALL_MARKER_KEY = 'install-marker';

export function createTokenStorage(keyValueStorage: KeyValueStorage): TokenStorage {
  // iOS writes by deleting and then inserting, so a concurrent read would find no entry.
  const mutex = new Mutex();

  async function deleteEntry(): Promise<void> {
    await resetGenericPassword({ service: SERVICE });
  }

  async function readEntry(): Promise<string | null> {
    if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await deleteEntry();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  }

  async function writeEntry(value: string): Promise<void> {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: SERVICE,
      // The default accessibility moves to another phone through backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // AES_GCM would ask for biometrics at each read.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword resolved false for service ${SERVICE}`);
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }

  return {
    readEntry: () => mutex.runExclusive(readEntry),
    writeEntry: value => mutex.runExclusive(() => writeEntry(value)),
    deleteEntry: () => mutex.runExclusive(deleteEntry),
  };
}
