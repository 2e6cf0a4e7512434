import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type Photo,
} from 'react-native-vision-camera';
import type { Image } from 'react-native-nitro-image';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_LONG_EDGE_PX,
  type CameraViewProps,
} from '../core/services/views';
import { resolveMediaPath } from './file-storage.adapter';

/** Redraws the photo, so the file has upright pixels and none of the camera's EXIF data. */
async function saveResizedPhoto(photo: Photo, absolutePath: string): Promise<void> {
  let image: Image | undefined;
  let resizedImage: Image | undefined;
  try {
    image = await photo.toImageAsync();
    const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(image.width, image.height));
    resizedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    await resizedImage.saveToFileAsync(absolutePath, 'jpg', PHOTO_JPEG_QUALITY_PERCENT);
  } finally {
    // On Android both images can share one bitmap, so neither is disposed before the save.
    resizedImage?.dispose();
    image?.dispose();
    photo.dispose();
  }
}

export function NativeCameraView({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
  onError,
}: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    // An inline object here would reconfigure the session at every render, until the app crashes.
    targetResolution: CommonResolutions.FHD_4_3,
    // The default on iOS is HEIC.
    containerFormat: 'jpeg',
  });
  const [isSessionRunning, setIsSessionRunning] = useState(false);
  const isReady = isActive && isSessionRunning;
  const hasTorch = device?.hasTorch ?? false;

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus({ isReady, hasTorch });
  }, [isReady, hasTorch]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async filePath => {
      if (!isReady) throw new Error('capturePhoto requires isReady to be true');
      await saveResizedPhoto(await photoOutput.capturePhoto({}, {}), resolveMediaPath(filePath));
    },
  }));

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // On Android even 'off' fails without a torch or a running session.
      torchMode={isReady && hasTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsSessionRunning(true)}
      onStopped={() => setIsSessionRunning(false)}
      onError={onError}
    />
  );
}
