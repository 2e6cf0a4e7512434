import { toVietnamTime } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../components/app-text.component';
import { Button } from '../components/button.component';
import { Icon } from '../components/icon.component';
import { Row } from '../components/layout.component';
import { Notice } from '../components/notice.component';
import { ErrorNotice } from '../components/states.component';
import { Touchable } from '../components/touchable.component';
import { useAsyncTask, type AsyncTask } from '../hooks/use-async-task';
import { colors } from '../theme';
import { styles } from './camera-capture.style';

export function CameraFailureNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      message={t('camera.cameraFailed')}
      action={<Button label={t('common.retry')} variant="dangerText" isCompact onPress={onRetry} />}
    />
  );
}

interface PositionStampProps {
  /** Undefined before the shutter. */
  takenAt: string | undefined;
  hasPosition: boolean;
}

export function PositionStamp({ takenAt, hasPosition }: PositionStampProps): ReactElement {
  const { t } = useTranslation();
  const positionKey = hasPosition ? 'withPosition' : 'withoutPosition';
  return (
    <Row gap="xs" style={styles.stamp}>
      <Icon name={hasPosition ? 'location' : 'location-outline'} size={13} color="inverse" />
      <AppText variant="badge" color="inverse">
        {takenAt
          ? t(`camera.photoStamp.${positionKey}`, { time: toVietnamTime(takenAt) })
          : t(`camera.viewfinderStamp.${positionKey}`)}
      </AppText>
    </Row>
  );
}

interface ShutterProps {
  isDisabled: boolean;
  capture: AsyncTask;
}

export function Shutter({ isDisabled, capture }: ShutterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('camera.takePhoto')}
      disabled={isDisabled || capture.isRunning}
      onPress={() => capture.runTask()}
      style={[styles.shutter, isDisabled && styles.disabledShutter]}
    >
      <View style={styles.shutterDisc}>
        {capture.isRunning && <ActivityIndicator color={colors.text} aria-hidden />}
      </View>
    </Touchable>
  );
}

interface ReviewActionsProps {
  onRetake: () => void;
  onSave: () => Promise<void>;
}

export function ReviewActions({ onRetake, onSave }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const submission = useAsyncTask(onSave);
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Row gap="md">
        <Button
          label={t('camera.retake')}
          icon="refresh"
          variant="dark"
          isFlexible
          onPress={onRetake}
        />
        <Button
          label={t('camera.save')}
          icon="checkmark"
          isFlexible
          isLoading={submission.isRunning}
          onPress={submission.runTask}
        />
      </Row>
    </>
  );
}
