import {
  findMissingStopRequirements,
  isPhotoLimitReached,
  MAX_PHOTOS_PER_STOP,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { CameraCapture } from '../../../../shared/camera/camera-capture.component';
import { Button } from '../../../../shared/components/button.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { useDriverSync } from '../../../outbox';
import { CancellationNotice } from '../../components/cancellation-notice.component';
import { useOrderStop, type OrderStop } from '../../use-order-stop';
import { PhotoFields } from './photo-fields.component';
import { PhotoStrip } from './photo-strip.component';
import { useStopCameraViewModel } from './stop-camera.view-model';

function StopCamera(orderStop: OrderStop): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordPosition } = useDriverSync();
  const { control, savePhoto, deletion } = useStopCameraViewModel(orderStop);
  const { order, stop } = orderStop;
  const photoCount = stop.photos.length;
  const needsPhotos = Boolean(findMissingStopRequirements(stop)?.missingPhotoCount);
  const isLimitReached = isPhotoLimitReached(stop);

  function getTitle(): string {
    if (photoCount > stop.minPhotos) return t('stops.photos.count', { count: photoCount });
    if (stop.minPhotos === 0) return t('stops.photos.title');
    return t('stops.photos.countOfMinimum', { photoCount, count: stop.minPhotos });
  }

  const savedPhotos = (
    <>
      {photoCount > 0 && <PhotoStrip photos={stop.photos} onDelete={deletion.runTask} />}
      <CancellationNotice order={order} />
      <ErrorNotice error={deletion.error} />
      {isLimitReached && (
        <Notice
          tone="warning"
          message={t('stops.photos.limitReached', { limit: MAX_PHOTOS_PER_STOP })}
        />
      )}
    </>
  );

  return (
    <CameraCapture
      title={getTitle()}
      subject="cargo"
      savedPhotos={savedPhotos}
      sideAction={
        <Button
          label={t('common.done')}
          variant={needsPhotos ? 'dark' : 'primary'}
          onPress={navigation.goBack}
          style={{ minWidth: 96 }}
        />
      }
      isShutterDisabled={isLimitReached}
      reviewFields={<PhotoFields control={control} />}
      onSave={savePhoto}
      onPositionRead={recordPosition}
      onClose={navigation.goBack}
    />
  );
}

export function StopCameraScreen({ route }: ScreenProps<'StopCamera'>): ReactElement {
  const orderStop = useOrderStop(route.params);
  return orderStop ? <StopCamera {...orderStop} /> : <OrderMissingScreen />;
}
