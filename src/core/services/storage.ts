/** One entry in the platform keystore. */
export interface TokenStorage {
  readEntry: () => Promise<string | null>;
  writeEntry: (value: string) => Promise<void>;
  deleteEntry: () => Promise<void>;
}

/** Writes take effect in call order, and a resolved write is on disk. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/**
 * Permanent private files. Every path is relative to the app's media directory,
 * because an iOS update can change the absolute path of the container.
 */
export interface FileStorage {
  /** Creates missing parent directories and replaces an existing file. */
  writeBase64File: (filePath: string, base64Data: string) => Promise<void>;
  /** Resolves false for a missing or empty file. */
  hasFile: (filePath: string) => Promise<boolean>;
  /** Resolves an empty list for a missing directory. */
  listFileNames: (directoryPath: string) => Promise<string[]>;
  /** Resolves also when the file is already missing. */
  deleteFile: (filePath: string) => Promise<void>;
  /** Returns a URI for `<Image>`. */
  getFileUri: (filePath: string) => string;
}
