import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraHandle, CameraViewProps } from '../../core/services/views';
import { NativeCameraView } from '../camera-view.adapter';

const mockPhotoOutput = { capturePhoto: jest.fn() };
let mockDevice: { hasTorch: boolean } | undefined;

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { DocumentDir: '/documents' } } }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  useCameraDevice: () => mockDevice,
  usePhotoOutput: jest.fn(() => mockPhotoOutput),
}));

function renderCamera(overrides: Partial<Omit<CameraViewProps, 'ref'>> = {}) {
  const props = {
    ref: createRef<CameraHandle>(),
    subject: 'cargo' as const,
    isActive: true,
    isTorchOn: false,
    onStatusChange: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<NativeCameraView {...props} />);
  return props;
}

function renderStartedCamera(overrides: Partial<Omit<CameraViewProps, 'ref'>> = {}) {
  const props = renderCamera(overrides);
  fireEvent(screen.root, 'started');
  return props;
}

function mockNextPhoto(width = 1440, height = 1920) {
  const resizedImage = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
  const image = {
    width,
    height,
    resizeAsync: jest.fn(async () => resizedImage),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  mockPhotoOutput.capturePhoto.mockResolvedValue(photo);
  return { photo, image, resizedImage };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDevice = { hasTorch: true };
});

describe('session', () => {
  it('requests JPEG with a resolution object that never changes identity', () => {
    renderCamera();

    const [options] = jest.mocked(usePhotoOutput).mock.calls[0];

    expect(options?.containerFormat).toBe('jpeg');
    expect(options?.targetResolution).toBe(CommonResolutions.FHD_4_3);
  });

  it('mounts no camera until the device is known', () => {
    mockDevice = undefined;

    renderCamera();

    expect(screen.toJSON()).toBeNull();
  });

  it('is ready only between the start and the stop of the session', () => {
    const onStatusChange = jest.fn();
    renderStartedCamera({ onStatusChange });

    fireEvent(screen.root, 'stopped');

    expect(onStatusChange.mock.calls.map(([status]) => status.isReady)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('forwards a session error', () => {
    const { onError } = renderCamera();

    expect(screen.root).toHaveProp('onError', onError);
  });

  it('leaves the torch mode unset before the session starts', () => {
    renderCamera({ isTorchOn: true });

    expect(screen.root.props.torchMode).toBeUndefined();
  });

  it.each([
    { hasTorch: true, isTorchOn: true, expectedMode: 'on' },
    { hasTorch: true, isTorchOn: false, expectedMode: 'off' },
    { hasTorch: false, isTorchOn: false, expectedMode: undefined },
  ])(
    'sets torch mode $expectedMode for hasTorch $hasTorch and isTorchOn $isTorchOn',
    ({ hasTorch, isTorchOn, expectedMode }) => {
      mockDevice = { hasTorch };

      renderStartedCamera({ isTorchOn });

      expect(screen.root.props.torchMode).toBe(expectedMode);
    },
  );
});

describe('capturePhoto', () => {
  it.each([
    [1440, 1920, 1200, 1600],
    [4000, 2252, 1600, 901],
    [960, 1280, 960, 1280],
  ])('resizes %i x %i to %i x %i', async (width, height, expectedWidth, expectedHeight) => {
    const { image } = mockNextPhoto(width, height);
    const { ref } = renderStartedCamera();

    await ref.current?.capturePhoto('user-1/photo.jpg');

    expect(image.resizeAsync).toHaveBeenCalledWith(expectedWidth, expectedHeight);
  });

  it('saves to the media directory with a quality on the scale of 0 to 100', async () => {
    const { resizedImage } = mockNextPhoto();
    const { ref } = renderStartedCamera();

    await ref.current?.capturePhoto('user-1/photo.jpg');

    expect(resizedImage.saveToFileAsync).toHaveBeenCalledWith(
      '/documents/media/user-1/photo.jpg',
      'jpg',
      75,
    );
  });

  it('disposes the photo and both images after a failed save', async () => {
    const { photo, image, resizedImage } = mockNextPhoto();
    resizedImage.saveToFileAsync.mockRejectedValue(new Error('No space left on device'));
    const { ref } = renderStartedCamera();

    await expect(ref.current?.capturePhoto('user-1/photo.jpg')).rejects.toThrow('No space left');

    expect(photo.dispose).toHaveBeenCalled();
    expect(image.dispose).toHaveBeenCalled();
    expect(resizedImage.dispose).toHaveBeenCalled();
  });

  it('rejects before the session starts', async () => {
    const { ref } = renderCamera();

    await expect(ref.current?.capturePhoto('user-1/photo.jpg')).rejects.toThrow('isReady');
  });
});
