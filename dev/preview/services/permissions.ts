import type { Permissions } from '../../../src/core/services/permissions';
import { updateSettings, usePhoneSettings } from '../phone-settings.store';
import { showSystemDialog } from '../system-dialog.store';

const QUESTION_BY_SETTING = {
  locationAccess: 'Allow Kilopost to access this phone’s location?',
  cameraAccess: 'Allow Kilopost to take pictures?',
};

async function showPromptIfRequestable(setting: keyof typeof QUESTION_BY_SETTING): Promise<void> {
  if (usePhoneSettings.getState()[setting] !== 'requestable') return;
  const question = QUESTION_BY_SETTING[setting];
  const isAllowed = await showSystemDialog({ kind: 'permission', question });
  updateSettings({ [setting]: isAllowed ? 'granted' : 'denied' });
}

async function openSettings(): Promise<void> {
  void showSystemDialog({ kind: 'settings' });
}

export const permissions: Permissions = {
  checkLocationAccess: async () => usePhoneSettings.getState().locationAccess,
  requestLocationAccess: async () => {
    await showPromptIfRequestable('locationAccess');
    return permissions.checkLocationAccess();
  },
  checkCameraAccess: async () => usePhoneSettings.getState().cameraAccess,
  requestCameraAccess: async () => {
    await showPromptIfRequestable('cameraAccess');
    return permissions.checkCameraAccess();
  },
  openAppSettings: openSettings,
  openLocationSettings: openSettings,
};
