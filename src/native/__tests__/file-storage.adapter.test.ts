import ReactNativeBlobUtil from 'react-native-blob-util';
import { fileStorage } from '../file-storage.adapter';

jest.mock('react-native-blob-util', () => {
  const sizesByPath: Record<string, number> = {
    '/documents/media/user-1': 4096,
    '/documents/media/user-1/photo.jpg': 250_000,
    '/documents/media/user-1/empty.jpg': 0,
  };
  return {
    fs: {
      dirs: { DocumentDir: '/documents' },
      exists: async (path: string) => path in sizesByPath,
      stat: async (path: string) => ({ size: sizesByPath[path] }),
      ls: async () => ['photo.jpg', 'empty.jpg'],
      writeFile: jest.fn(),
      unlink: jest.fn(),
    },
  };
});

const { fs } = jest.mocked(ReactNativeBlobUtil);

beforeEach(() => jest.clearAllMocks());

it('writes base64 data to a plain path in the media directory', async () => {
  await fileStorage.writeBase64File('user-1/signature.png', 'iVBORw==');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/documents/media/user-1/signature.png',
    'iVBORw==',
    'base64',
  );
});

it('rejects a failed write', async () => {
  fs.writeFile.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(fileStorage.writeBase64File('user-1/signature.png', 'iVBORw==')).rejects.toThrow(
    'No space left',
  );
});

it.each([
  ['user-1/photo.jpg', true],
  ['user-1/empty.jpg', false],
  ['user-1/missing.jpg', false],
])('hasFile(%s) is %s', async (filePath, expectedResult) => {
  await expect(fileStorage.hasFile(filePath)).resolves.toBe(expectedResult);
});

it.each([
  ['user-1', ['photo.jpg', 'empty.jpg']],
  ['missing-user', []],
])('lists the directory %s as %j', async (directoryPath, expectedNames) => {
  await expect(fileStorage.listFileNames(directoryPath)).resolves.toEqual(expectedNames);
});

it('deletes an existing file', async () => {
  await fileStorage.deleteFile('user-1/photo.jpg');

  expect(fs.unlink).toHaveBeenCalledWith('/documents/media/user-1/photo.jpg');
});

it('skips the deletion of a missing file', async () => {
  await fileStorage.deleteFile('user-1/missing.jpg');

  expect(fs.unlink).not.toHaveBeenCalled();
});

it('adds the file scheme to an image URI', () => {
  expect(fileStorage.getFileUri('user-1/photo.jpg')).toBe(
    'file:///documents/media/user-1/photo.jpg',
  );
});
