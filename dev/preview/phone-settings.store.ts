import { create } from 'zustand';
import { DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY, type PhoneSettings } from './phone-settings';

function readSettings(): PhoneSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  };
}

export const usePhoneSettings = create(readSettings);

export function updateSettings(changes: Partial<PhoneSettings>): void {
  usePhoneSettings.setState(changes);
  sessionStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(usePhoneSettings.getState()));
}

// The desktop page and its iframe share sessionStorage, and each is notified of the other's writes.
window.addEventListener('storage', event => {
  if (event.key === SETTINGS_STORAGE_KEY) usePhoneSettings.setState(readSettings());
});
