import type { Photo } from '@kilopost/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useDeviceServices } from '../../core/device-services.context';
import { getMediaFilePath } from '../../core/media-files';
import type { Position } from '../../core/services/location';
import type { CameraHandle, CameraStatus } from '../../core/services/views';
import { useUser } from '../../core/session.context';
import { useConfirmation } from '../components/sheets/confirmation.component';
import { useAndroidBack } from '../hooks/use-android-back';
import { useAsyncTask, type AsyncTask } from '../hooks/use-async-task';
import { useIsForeground } from '../hooks/use-is-foreground';
import { useCameraPosition } from './use-camera-position';

const STOPPED_STATUS: CameraStatus = { isReady: false, hasTorch: false };

/** Its JPEG is already at `getMediaFilePath(userId, id, 'jpeg')`. */
export type CapturedPhoto = Pick<Photo, 'id' | 'takenAt' | 'lat' | 'lng'>;

export interface CameraCaptureHandlers {
  /** True returns to the viewfinder. False, or a rejection, which is shown, keeps the review step. */
  onSave: (photo: CapturedPhoto) => boolean | Promise<boolean>;
  onPositionRead: (position: Position) => void;
  onClose: () => void;
}

interface CameraCaptureViewModel {
  isActive: boolean;
  cameraStatus: CameraStatus;
  hasCameraFailed: boolean;
  isTorchOn: boolean;
  hasPosition: boolean;
  /** The photo in the review step, or null in the viewfinder. */
  review: { photo: CapturedPhoto; uri: string } | null;
  capture: AsyncTask;
  savePhoto: () => Promise<void>;
  setCameraStatus: (status: CameraStatus) => void;
  handleCameraError: (error: Error) => void;
  restartCamera: () => void;
  toggleTorch: () => void;
  retakePhoto: () => void;
  requestClose: () => void;
}

export function useCameraCaptureViewModel(
  cameraRef: RefObject<CameraHandle | null>,
  { onSave, onPositionRead, onClose }: CameraCaptureHandlers,
): CameraCaptureViewModel {
  const { t } = useTranslation();
  const { fileStorage, crashReporter } = useDeviceServices();
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const position = useCameraPosition(isActive, onPositionRead);
  const [cameraStatus, setCameraStatus] = useState(STOPPED_STATUS);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [review, setReview] = useState<CameraCaptureViewModel['review']>(null);

  const capture = useAsyncTask(async () => {
    if (!cameraRef.current) return;
    const photo: CapturedPhoto = {
      id: createUuid(),
      takenAt: new Date().toISOString(),
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    };
    const filePath = getMediaFilePath(user.id, photo.id, 'jpeg');
    await cameraRef.current.capturePhoto(filePath);
    setReview({ photo, uri: fileStorage.getFileUri(filePath) });
  });

  async function savePhoto(): Promise<void> {
    if (review && (await onSave(review.photo))) setReview(null);
  }

  function confirmDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('camera.discardTitle'),
      message: t('camera.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('camera.keepPhoto'),
      isDestructive: true,
    });
  }

  async function requestClose(): Promise<void> {
    if (!review || (await confirmDiscard())) onClose();
  }

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    setCameraStatus(STOPPED_STATUS);
    setHasCameraFailed(true);
  }

  useAndroidBack(requestClose, isFocused);

  return {
    isActive,
    cameraStatus,
    hasCameraFailed,
    isTorchOn,
    hasPosition: review ? review.photo.lat !== null : position !== null,
    review,
    capture,
    savePhoto,
    setCameraStatus,
    handleCameraError,
    restartCamera: () => setHasCameraFailed(false),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    retakePhoto: () => setReview(null),
    requestClose,
  };
}
