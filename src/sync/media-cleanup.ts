import { listMediaIds, type Order } from '@kilopost/domain';
import { getMediaDirectoryPath, getMediaFilePath } from '../core/media-files';
import type { FileStorage } from '../core/services/storage';
import { isMediaAction, type OutboxItem } from '../store/outbox-item';

/**
 * Deletes the user's files that none of `items` and `orders` names. Call it only while no screen
 * is open, because nothing names a photo between its capture and its save.
 */
export async function deleteUnreferencedFiles(
  fileStorage: FileStorage,
  userId: string,
  items: OutboxItem[],
  orders: Order[],
): Promise<void> {
  const mediaActions = items.map(item => item.action).filter(isMediaAction);
  const mediaIds = [...mediaActions.map(action => action.id), ...orders.flatMap(listMediaIds)];
  const referencedPaths = new Set(
    mediaIds.flatMap(id => [
      getMediaFilePath(userId, id, 'jpeg'),
      getMediaFilePath(userId, id, 'png'),
    ]),
  );

  const directoryPath = getMediaDirectoryPath(userId);
  const fileNames = await fileStorage.listFileNames(directoryPath);
  await Promise.all(
    fileNames
      .map(fileName => `${directoryPath}/${fileName}`)
      .filter(filePath => !referencedPaths.has(filePath))
      .map(filePath => fileStorage.deleteFile(filePath)),
  );
}
