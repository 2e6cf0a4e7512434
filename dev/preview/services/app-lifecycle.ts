import type { AppLifecycle } from '../../../src/core/services/device-services';
import { usePhoneSettings } from '../phone-settings.store';

export const appLifecycle: AppLifecycle = {
  addListener: listener => {
    const handleVisibilityChange = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleVisibilityChange);

    // On a phone, a permission changes only while the app is out of the foreground.
    const unsubscribeFromSettings = usePhoneSettings.subscribe((settings, previousSettings) => {
      const hasAccessChanged =
        settings.locationAccess !== previousSettings.locationAccess ||
        settings.cameraAccess !== previousSettings.cameraAccess;
      if (!hasAccessChanged) return;
      listener(false);
      listener(true);
    });

    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      unsubscribeFromSettings();
    };
  },
};
