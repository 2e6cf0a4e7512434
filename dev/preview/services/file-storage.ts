import * as indexedDb from 'idb-keyval';
import type { FileStorage } from '../../../src/core/services/storage';

const DATABASE_NAME_KEY = 'file-database-name';
/** An image with this source fails to load, as it does for a missing file. */
const MISSING_FILE_URI = 'data:,';

// Photos exceed the sessionStorage quota, so each tab has an IndexedDB database of its own.
const databaseName = sessionStorage.getItem(DATABASE_NAME_KEY) ?? `files-${crypto.randomUUID()}`;
sessionStorage.setItem(DATABASE_NAME_KEY, databaseName);
const fileStore = indexedDb.createStore(databaseName, 'files');

const uriByFilePath = new Map<string, string>();

/** Must resolve before the app starts, because `getFileUri` is synchronous. */
export async function loadStoredFiles(): Promise<void> {
  for (const [filePath, blob] of await indexedDb.entries<string, Blob>(fileStore)) {
    uriByFilePath.set(filePath, URL.createObjectURL(blob));
  }
}

export async function readFileBlob(filePath: string): Promise<Blob> {
  const blob = await indexedDb.get<Blob>(filePath, fileStore);
  if (!blob) throw new Error(`No file exists at filePath "${filePath}"`);
  return blob;
}

export const fileStorage: FileStorage = {
  writeBase64File: async (filePath, base64Data) => {
    const blob = new Blob([Uint8Array.from(atob(base64Data), byte => byte.charCodeAt(0))]);
    await indexedDb.set(filePath, blob, fileStore);
    uriByFilePath.set(filePath, URL.createObjectURL(blob));
  },
  hasFile: async filePath => uriByFilePath.has(filePath),
  listFileNames: async directoryPath =>
    [...uriByFilePath.keys()]
      .filter(filePath => filePath.startsWith(`${directoryPath}/`))
      .map(filePath => filePath.slice(directoryPath.length + 1)),
  deleteFile: async filePath => {
    await indexedDb.del(filePath, fileStore);
    URL.revokeObjectURL(fileStorage.getFileUri(filePath));
    uriByFilePath.delete(filePath);
  },
  getFileUri: filePath => uriByFilePath.get(filePath) ?? MISSING_FILE_URI,
};
