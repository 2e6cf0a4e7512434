import type { ExpenseType } from '@kilopost/domain';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type ReactElement } from 'react';
import { create } from 'zustand';
import { PHOTO_JPEG_QUALITY_PERCENT, type CameraViewProps } from '../../../src/core/services/views';
import { CARGO_SUBJECTS, createCargoSvg, createReceiptSvg } from '../../sample-pictures';
import { selectItem } from '../../sample-pictures/svg';
import { usePhoneSettings } from '../phone-settings.store';
import { createCanvasContext, extractBase64Data } from './canvas';
import { fileStorage } from './file-storage';

/** Seeds the scene, so that every photo differs from the previous one. */
const useCaptureCount = create(() => 0);

function createSceneUri(
  subject: CameraViewProps['subject'],
  receiptType: ExpenseType,
  seed: number,
): string {
  const svg =
    subject === 'receipt'
      ? createReceiptSvg(seed, { type: receiptType, spentAt: new Date() })
      : createCargoSvg(selectItem(seed, CARGO_SUBJECTS), seed);
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function renderBase64Jpeg(sceneUri: string, filter: string): Promise<string> {
  const image = new Image();
  image.src = sceneUri;
  await image.decode();

  const context = createCanvasContext(image.width, image.height);
  context.filter = filter;
  context.drawImage(image, 0, 0);
  return extractBase64Data(
    context.canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY_PERCENT / 100),
  );
}

export function BrowserCameraView({
  ref,
  subject,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactElement {
  const captureCount = useCaptureCount();
  const { receiptType } = usePhoneSettings();
  const sceneUri = useMemo(
    () => createSceneUri(subject, receiptType, captureCount),
    [subject, receiptType, captureCount],
  );
  const filter = isTorchOn ? 'brightness(1.2)' : 'none';

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    reportStatus({ isReady: isActive, hasTorch: true });
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async filePath => {
      if (!isActive) throw new Error('capturePhoto requires isActive to be true');
      await fileStorage.writeBase64File(filePath, await renderBase64Jpeg(sceneUri, filter));
      useCaptureCount.setState(count => count + 1);
    },
  }));

  return (
    <img
      src={sceneUri}
      alt=""
      hidden={!isActive}
      draggable={false}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter,
      }}
    />
  );
}
