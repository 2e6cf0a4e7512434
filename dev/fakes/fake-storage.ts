import type { DeviceServices } from '../../src/core/services/device-services';

export interface FakeStorage {
  services: Pick<DeviceServices, 'tokenStorage' | 'keyValueStorage' | 'fileStorage'>;
  values: Map<string, string>;
  /** Base64 content by FileStorage path. */
  files: Map<string, string>;
  /** Fails reads of the key-value storage. */
  setReadsFailing: (isFailing: boolean) => void;
  /** Fails writes of values and files, as a full disk does. */
  setWritesFailing: (isFailing: boolean) => void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  const files = new Map<string, string>();
  let keychainEntry: string | null = null;
  let areReadsFailing = false;
  let areWritesFailing = false;

  async function writeEntry(map: Map<string, string>, key: string, value: string): Promise<void> {
    if (areWritesFailing) throw new Error(`cannot write ${key}: disk is full`);
    map.set(key, value);
  }

  return {
    values,
    files,
    setReadsFailing: isFailing => {
      areReadsFailing = isFailing;
    },
    setWritesFailing: isFailing => {
      areWritesFailing = isFailing;
    },
    services: {
      tokenStorage: {
        readEntry: async () => keychainEntry,
        writeEntry: async value => {
          keychainEntry = value;
        },
        deleteEntry: async () => {
          keychainEntry = null;
        },
      },
      keyValueStorage: {
        getItem: async key => {
          if (areReadsFailing) throw new Error(`cannot read ${key}: I/O error`);
          return values.get(key) ?? null;
        },
        setItem: (key, value) => writeEntry(values, key, value),
        removeItem: async key => void values.delete(key),
      },
      fileStorage: {
        writeBase64File: (filePath, base64Data) => writeEntry(files, filePath, base64Data),
        hasFile: async filePath => Boolean(files.get(filePath)),
        listFileNames: async directoryPath =>
          [...files.keys()]
            .filter(filePath => filePath.startsWith(`${directoryPath}/`))
            .map(filePath => filePath.slice(directoryPath.length + 1)),
        deleteFile: async filePath => void files.delete(filePath),
        getFileUri: filePath => `file:///media/${filePath}`,
      },
    },
  };
}
