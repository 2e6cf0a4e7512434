import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Image } from './decode-image';

export const IMAGE_SIZES = ['original', 'thumbnail'] as const;
type ImageSize = (typeof IMAGE_SIZES)[number];

export interface MediaStore {
  /** Resolves once both sizes would survive a power failure. */
  saveImage(fileName: string, image: Image): Promise<void>;
  /** Resolves to undefined when the file is missing, as after a concurrent delete. */
  readImage(fileName: string, size: ImageSize): Promise<Buffer | undefined>;
  deleteImage(fileName: string): Promise<void>;
}

/** A new file is durable only after the directory that lists it has been flushed too. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  /** File names start with a hexadecimal hash, which spreads them over 256 subdirectories. */
  function getSubdirectory(fileName: string): string {
    return path.join(mediaDirectory, fileName.slice(0, 2));
  }

  function getFilePath(fileName: string, size: ImageSize): string {
    return path.join(getSubdirectory(fileName), `${size}-${fileName}`);
  }

  return {
    async saveImage(fileName, image) {
      const subdirectory = getSubdirectory(fileName);
      await mkdir(subdirectory, { recursive: true });
      await Promise.all(
        IMAGE_SIZES.map(size =>
          writeFile(getFilePath(fileName, size), image[size], { flush: true }),
        ),
      );
      // Windows cannot flush a directory.
      if (process.platform !== 'win32')
        await Promise.all([flushDirectory(subdirectory), flushDirectory(mediaDirectory)]);
    },
    readImage: (fileName, size) => readFile(getFilePath(fileName, size)).catch(ignoreMissingFile),
    async deleteImage(fileName) {
      await Promise.all(IMAGE_SIZES.map(size => rm(getFilePath(fileName, size), { force: true })));
    },
  };
}
