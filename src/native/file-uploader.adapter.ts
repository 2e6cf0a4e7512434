import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileUploader } from '../core/services/network';
import { resolveMediaPath } from './file-storage.adapter';

/** Ends a dead connection while the app is in the background, where the caller's timers stop. */
const SOCKET_TIMEOUT_MS = 60_000;

export const fileUploader: FileUploader = {
  uploadFile: async ({ url, headers, metadataJson, filePath, contentType, onProgress, signal }) => {
    if (signal.aborted) throw new Error('uploadFile received a signal that is already aborted');

    const task = ReactNativeBlobUtil.config({ timeout: SOCKET_TIMEOUT_MS }).fetch(
      'POST',
      url,
      headers,
      [
        { name: 'metadata', data: metadataJson },
        {
          name: 'file',
          // Without a filename the library sends the path as text.
          filename: filePath.slice(filePath.lastIndexOf('/') + 1),
          type: contentType,
          data: ReactNativeBlobUtil.wrap(resolveMediaPath(filePath)),
        },
      ],
    );
    const cancelUpload = (): void => void task.cancel();
    signal.addEventListener('abort', cancelUpload);
    try {
      const response = await task.uploadProgress(onProgress);
      return { status: response.info().status, bodyText: await response.text() };
    } finally {
      signal.removeEventListener('abort', cancelUpload);
    }
  },
};
