import { resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { KeyValueStorage } from '../../core/services/storage';
import { createTokenStorage } from '../token-storage.adapter';

jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async () => credentials,
    resetGenericPassword: jest.fn(async () => (credentials = false)),
    // Deletes and then inserts, as on iOS.
    setGenericPassword: jest.fn(async (_username, password, { service }) => {
      credentials = false;
      await new Promise(resolve => setTimeout(resolve));
      credentials = { password };
      return { service };
    }),
  };
});

function createAppData(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

beforeEach(() => jest.clearAllMocks());

it('stores the entry for this device only, without biometrics or iCloud sync', async () => {
  await createTokenStorage(createAppData()).writeEntry('session-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'session-1', {
    service: 'com.kilopost.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('reads the entry after a restart', async () => {
  const appData = createAppData();
  await createTokenStorage(appData).writeEntry('session-1');

  await expect(createTokenStorage(appData).readEntry()).resolves.toBe('session-1');
});

it('reads null after the entry is deleted', async () => {
  const tokenStorage = createTokenStorage(createAppData());
  await tokenStorage.writeEntry('session-1');

  await tokenStorage.deleteEntry();

  await expect(tokenStorage.readEntry()).resolves.toBeNull();
});

it('deletes the entry of an earlier installation', async () => {
  await createTokenStorage(createAppData()).writeEntry('session-1');

  await expect(createTokenStorage(createAppData()).readEntry()).resolves.toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'com.kilopost.app.session' });
});

it('keeps the entry when the install marker is unreadable', async () => {
  const appData = {
    ...createAppData(),
    getItem: () => Promise.reject(new Error('disk I/O error')),
  };

  await expect(createTokenStorage(appData).readEntry()).rejects.toThrow('disk I/O error');
  expect(resetGenericPassword).not.toHaveBeenCalled();
});

it('makes a read wait for a write in progress', async () => {
  const tokenStorage = createTokenStorage(createAppData());

  const [, entry] = await Promise.all([
    tokenStorage.writeEntry('session-2'),
    tokenStorage.readEntry(),
  ]);

  expect(entry).toBe('session-2');
});

it('rejects when the library reports a failed write as false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(createTokenStorage(createAppData()).writeEntry('session-1')).rejects.toThrow(
    'resolved false',
  );
});
