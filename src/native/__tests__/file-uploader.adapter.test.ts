import type { UploadRequest } from '../../core/services/network';
import { fileUploader } from '../file-uploader.adapter';

const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
  fs: { dirs: { DocumentDir: '/documents' } },
}));

/** Makes the next fetch return the library's kind of promise, which the test then settles. */
function createUploadTask() {
  let resolveTask: (response: object) => void;
  let rejectTask: (error: Error) => void;
  const promise = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  const uploadProgress = jest.fn().mockReturnValue(promise);
  const cancel = (): void => rejectTask(new Error('canceled'));
  mockFetch.mockReturnValue(Object.assign(promise, { uploadProgress, cancel }));
  return {
    sendResponse: (status: number, bodyText = '') =>
      resolveTask({ info: () => ({ status }), text: () => bodyText }),
    failRequest: (message: string) => rejectTask(new Error(message)),
    emitProgress: (sentBytes: number, totalBytes: number) =>
      uploadProgress.mock.calls[0][0](sentBytes, totalBytes),
  };
}

function buildRequest(overrides: Partial<UploadRequest> = {}): UploadRequest {
  return {
    url: 'https://api.example.com/media',
    headers: { Authorization: 'Bearer token-1' },
    metadataJson: '{"caption":"Niêm phong"}',
    filePath: 'user-1/photo.jpg',
    contentType: 'image/jpeg',
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  };
}

beforeEach(() => mockFetch.mockReset());

it('posts the metadata part and then the file part', () => {
  createUploadTask();

  void fileUploader.uploadFile(buildRequest());

  expect(mockFetch).toHaveBeenCalledWith(
    'POST',
    'https://api.example.com/media',
    { Authorization: 'Bearer token-1' },
    [
      { name: 'metadata', data: '{"caption":"Niêm phong"}' },
      {
        name: 'file',
        filename: 'photo.jpg',
        type: 'image/jpeg',
        data: 'ReactNativeBlobUtil-file:///documents/media/user-1/photo.jpg',
      },
    ],
  );
});

it.each([
  [200, '{"remoteUrl":"/media/1"}'],
  [502, '<html>Bad Gateway</html>'],
])('resolves status %i with its body', async (status, bodyText) => {
  const task = createUploadTask();

  const result = fileUploader.uploadFile(buildRequest());
  task.sendResponse(status, bodyText);

  await expect(result).resolves.toEqual({ status, bodyText });
});

it('rejects when there is no response', async () => {
  const task = createUploadTask();

  const result = fileUploader.uploadFile(buildRequest());
  task.failRequest('The network connection was lost.');

  await expect(result).rejects.toThrow('The network connection was lost.');
});

it('reports progress in bytes', () => {
  const task = createUploadTask();
  const onProgress = jest.fn();

  void fileUploader.uploadFile(buildRequest({ onProgress }));
  task.emitProgress(10_240, 250_000);

  expect(onProgress).toHaveBeenCalledWith(10_240, 250_000);
});

it('cancels the upload when the signal aborts', async () => {
  createUploadTask();
  const controller = new AbortController();

  const result = fileUploader.uploadFile(buildRequest({ signal: controller.signal }));
  controller.abort();

  await expect(result).rejects.toThrow('canceled');
});

it('sends nothing when the signal is already aborted', async () => {
  const result = fileUploader.uploadFile(buildRequest({ signal: AbortSignal.abort() }));

  await expect(result).rejects.toThrow('already aborted');
  expect(mockFetch).not.toHaveBeenCalled();
});
