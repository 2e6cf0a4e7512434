import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceServices } from '../../core/device-services.context';
import type { CameraHandle, CameraViewProps } from '../../core/services/views';
import { IconButton } from '../components/button.component';
import { DarkScreen } from '../components/dark-screen.component';
import { Row } from '../components/layout.component';
import { Notice } from '../components/notice.component';
import {
  CameraFailureNotice,
  PositionStamp,
  ReviewActions,
  Shutter,
} from './camera-controls.component';
import { CameraPermissionGate } from './camera-permission-gate.component';
import { styles } from './camera-capture.style';
import { useCameraCaptureViewModel, type CameraCaptureHandlers } from './camera-capture.view-model';

interface CameraCaptureProps extends CameraCaptureHandlers {
  title: string;
  subject: CameraViewProps['subject'];
  /** Above the shutter. */
  savedPhotos?: ReactNode;
  /** A Button at the right of the shutter. */
  sideAction?: ReactNode;
  isShutterDisabled?: boolean;
  /** Above Retake and Save in the review step. */
  reviewFields?: ReactNode;
}

/** The viewfinder, then a review step. It fills its parent, so a form can show it in its place. */
export function CameraCapture(props: CameraCaptureProps): ReactElement {
  return (
    <CameraPermissionGate title={props.title} onClose={props.onClose}>
      <CaptureSteps {...props} />
    </CameraPermissionGate>
  );
}

function CaptureSteps({
  title,
  subject,
  savedPhotos,
  sideAction,
  isShutterDisabled = false,
  reviewFields,
  ...handlers
}: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const viewModel = useCameraCaptureViewModel(cameraRef, handlers);
  const { review, cameraStatus, isTorchOn, capture } = viewModel;

  const torchButton = cameraStatus.hasTorch && !review && (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-off-outline'}
      color="inverse"
      accessibilityLabel={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
      onPress={viewModel.toggleTorch}
    />
  );

  return (
    <DarkScreen
      title={review ? t('camera.reviewTitle') : title}
      action={torchButton}
      onClose={viewModel.requestClose}
    >
      <View style={styles.viewfinder}>
        {viewModel.hasCameraFailed ? (
          <CameraFailureNotice onRetry={viewModel.restartCamera} />
        ) : (
          // It keeps running under the review step, so that the next photo needs no start-up time.
          <View style={StyleSheet.absoluteFill}>
            <CameraView
              ref={cameraRef}
              subject={subject}
              isActive={viewModel.isActive}
              isTorchOn={isTorchOn && !review}
              onStatusChange={viewModel.setCameraStatus}
              onError={viewModel.handleCameraError}
            />
          </View>
        )}
        {review && (
          <Image
            accessible
            aria-label={t('camera.newPhoto')}
            source={{ uri: review.uri }}
            resizeMode="contain"
            fadeDuration={0}
            style={styles.reviewImage}
          />
        )}
        <PositionStamp takenAt={review?.photo.takenAt} hasPosition={viewModel.hasPosition} />
      </View>

      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.controls}>
        {review ? (
          <>
            {reviewFields}
            <ReviewActions onRetake={viewModel.retakePhoto} onSave={viewModel.savePhoto} />
          </>
        ) : (
          <>
            {capture.error ? <Notice tone="danger" message={t('camera.captureFailed')} /> : null}
            {savedPhotos}
            <Row>
              <View style={styles.shutterSide} />
              <Shutter isDisabled={isShutterDisabled || !cameraStatus.isReady} capture={capture} />
              <View style={styles.shutterSide}>{sideAction}</View>
            </Row>
          </>
        )}
      </KeyboardStickyView>
    </DarkScreen>
  );
}
