import { SafeAreaProviderCompat } from '@react-navigation/elements';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { DeviceServicesContext } from './src/core/device-services.context';
import type { DeviceServices } from './src/core/services/device-services';
import { createSessionManager } from './src/core/session-manager';
import { SessionManagerContext } from './src/core/session.context';
import { SessionNavigator } from './src/navigation/session.navigator';
import { ReportingErrorBoundary } from './src/shared/components/error-boundary.component';
import { ToastHost } from './src/shared/components/toast.component';
import { createI18n, restoreLanguage } from './src/shared/i18n/language';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [i18n] = useState(() => createI18n(services.deviceLocale.getLanguageCode()));
  const [sessionManager] = useState(() => createSessionManager(services));

  useEffect(() => {
    // The language comes first, so that the first screen never shows in another one.
    void restoreLanguage(i18n, services.keyValueStorage)
      .then(sessionManager.restoreSession)
      .then(services.hideLaunchScreen);
  }, [i18n, sessionManager, services]);

  return (
    <DeviceServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProviderCompat>
              <KeyboardProvider>
                <StatusBar barStyle="dark-content" />
                <ReportingErrorBoundary>
                  <SessionNavigator />
                </ReportingErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProviderCompat>
          </GestureHandlerRootView>
        </I18nextProvider>
      </SessionManagerContext>
    </DeviceServicesContext>
  );
}
