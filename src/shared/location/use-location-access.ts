import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../core/device-services.context';
import type { LocationAccess } from '../../core/services/permissions';
import { useConfirmation } from '../components/sheets/confirmation.component';
import { useAsyncTask } from '../hooks/use-async-task';
import { usePermissionState } from '../hooks/use-permission-state';

export interface LocationPermission {
  /** Null until the first check has answered. Checked again on every return to the app. */
  access: LocationAccess | null;
  /** Prompts if a prompt can help. Resolves `requestable` when the user declines the statement. */
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the page of Settings that fixes the current `access`. */
  openSettings: () => void;
}

export function useLocationAccess(): LocationPermission {
  const { t } = useTranslation();
  const { permissions } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const { access, updateAccess } = usePermissionState(permissions.checkLocationAccess);
  const { runTask: openSettings } = useAsyncTask(() =>
    access === 'services_off' ? permissions.openLocationSettings() : permissions.openAppSettings(),
  );

  function confirmLocationUse(): Promise<boolean> {
    return requestConfirmation({
      title: t('common.locationUseTitle'),
      message: t('common.locationUseStatement'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
  }

  async function requestAccess(): Promise<LocationAccess> {
    const currentAccess = await updateAccess(permissions.checkLocationAccess);
    // With approximate access, both platforms offer an upgrade to precise location.
    const shouldPrompt =
      currentAccess === 'approximate' ||
      (currentAccess === 'requestable' && (await confirmLocationUse()));
    return shouldPrompt ? updateAccess(permissions.requestLocationAccess) : currentAccess;
  }

  return { access, requestAccess, openSettings };
}
