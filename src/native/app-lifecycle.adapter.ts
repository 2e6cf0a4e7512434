import { AppState } from 'react-native';
import type { AppLifecycle } from '../core/services/device-services';

export const appLifecycle: AppLifecycle = {
  addListener: listener => {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` while a system prompt covers the app, which is still on screen.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
