import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../core/services/storage';

const { fs } = ReactNativeBlobUtil;

/** Returns a path without `file://`, because blob-util does not strip that prefix on iOS. */
export function resolveMediaPath(relativePath: string): string {
  return `${fs.dirs.DocumentDir}/media/${relativePath}`;
}

export const fileStorage: FileStorage = {
  writeBase64File: async (filePath, base64Data) => {
    await fs.writeFile(resolveMediaPath(filePath), base64Data, 'base64');
  },
  hasFile: async filePath => {
    const absolutePath = resolveMediaPath(filePath);
    return (await fs.exists(absolutePath)) && (await fs.stat(absolutePath)).size > 0;
  },
  listFileNames: async directoryPath => {
    const absolutePath = resolveMediaPath(directoryPath);
    return (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];
  },
  deleteFile: async filePath => {
    const absolutePath = resolveMediaPath(filePath);
    if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
  },
  getFileUri: filePath => `file://${resolveMediaPath(filePath)}`,
};
