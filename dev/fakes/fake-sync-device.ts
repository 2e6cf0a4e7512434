import type { Session } from '@kilopost/domain';
import type { DeviceServices } from '../../src/core/services/device-services';
import { createFakeNetwork, type ApiServer, type FakeNetwork } from './fake-network';
import { createFakeStorage, type FakeStorage } from './fake-storage';

export interface FakeSyncDevice extends FakeNetwork {
  services: FakeNetwork['services'] &
    FakeStorage['services'] &
    Pick<DeviceServices, 'appLifecycle' | 'crashReporter'>;
  storage: FakeStorage;
  reportedErrors: Error[];
  getCrashReporterUserId: () => string | null;
  setForeground: (isForeground: boolean) => void;
  /** Makes the app start signed in. */
  storeSession: (session: Session) => void;
}

/** The services of the data layer. This file does not import React Native, so it runs in Node. */
export function createFakeSyncDevice(
  server: ApiServer,
  storage = createFakeStorage(),
): FakeSyncDevice {
  const network = createFakeNetwork(server, storage.files);
  const lifecycleListeners = new Set<(isForeground: boolean) => void>();
  const reportedErrors: Error[] = [];
  let crashReporterUserId: string | null = null;

  return {
    ...network,
    storage,
    reportedErrors,
    getCrashReporterUserId: () => crashReporterUserId,
    setForeground: isForeground => lifecycleListeners.forEach(listener => listener(isForeground)),
    storeSession: session => void storage.services.tokenStorage.writeEntry(JSON.stringify(session)),
    services: {
      ...network.services,
      ...storage.services,
      appLifecycle: {
        addListener: listener => {
          lifecycleListeners.add(listener);
          return () => lifecycleListeners.delete(listener);
        },
      },
      crashReporter: {
        startReporting: userId => {
          crashReporterUserId = userId;
        },
        stopReporting: () => {
          crashReporterUserId = null;
        },
        reportError: error => {
          if (crashReporterUserId !== null) reportedErrors.push(error);
        },
      },
    },
  };
}
