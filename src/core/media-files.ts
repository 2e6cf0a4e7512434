export type MediaFormat = 'jpeg' | 'png';

/** Returns the FileStorage path of the directory that holds one user's images. */
export function getMediaDirectoryPath(userId: string): string {
  return `user-${userId}`;
}

/** Returns the permanent FileStorage path of a photo or a signature. */
export function getMediaFilePath(userId: string, mediaId: string, format: MediaFormat): string {
  return `${getMediaDirectoryPath(userId)}/${mediaId}.${format}`;
}
