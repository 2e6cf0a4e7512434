import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../core/device-services.context';
import { Button } from '../components/button.component';
import { DarkScreen } from '../components/dark-screen.component';
import { Header } from '../components/header.component';
import { Screen } from '../components/screen.component';
import { EmptyState } from '../components/states.component';
import { useAndroidBack } from '../hooks/use-android-back';
import { useAsyncTask } from '../hooks/use-async-task';
import { usePermissionState } from '../hooks/use-permission-state';

interface CameraPermissionGateProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Asks for the camera once, and mounts `children` only while access is granted. */
export function CameraPermissionGate({
  title,
  onClose,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const { access, updateAccess } = usePermissionState(permissions.checkCameraAccess);
  const { runTask: openSettings } = useAsyncTask(permissions.openAppSettings);
  useAndroidBack(onClose, access !== 'granted');

  useEffect(() => {
    if (access === 'requestable') void updateAccess(permissions.requestCameraAccess);
  }, [access, permissions, updateAccess]);

  if (access === 'granted') return <>{children}</>;
  if (access !== 'denied') return <DarkScreen title={title} onClose={onClose} />;
  return (
    <Screen
      header={<Header title={t('camera.title')} leading="close" onLeadingPress={onClose} />}
      footer={
        <Button label={t('common.openSettings')} icon="settings-outline" onPress={openSettings} />
      }
    >
      <EmptyState
        icon="camera-outline"
        tone="danger"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
      />
    </Screen>
  );
}
