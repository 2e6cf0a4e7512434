import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { toError } from '../../core/api-error';
import { useDeviceServices } from '../../core/device-services.context';
import { useApiClient, useUser } from '../../core/session.context';
import { Screen } from '../../shared/components/screen.component';
import { LoadingSkeleton } from '../../shared/components/states.component';
import { openDriverSync, type DriverSync } from '../../sync/driver-sync';
import { DriverSyncContext } from './driver-sync.context';
import { StorageErrorScreen } from './screens/storage-error/storage-error.screen';

/** Loads the signed-in driver's store, and runs its sync for as long as it is mounted. */
export function DriverSyncProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useDeviceServices();
  const apiClient = useApiClient();
  const userId = useUser().id;
  const [sync, setSync] = useState<DriverSync | 'loading' | 'unreadable'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isMounted = true;
    const opening = openDriverSync(services, userId, apiClient).catch((error: unknown) => {
      services.crashReporter.reportError(toError(error));
      return null;
    });
    void opening.then(openedSync => {
      if (isMounted) setSync(openedSync ?? 'unreadable');
    });
    return () => {
      isMounted = false;
      void opening.then(openedSync => openedSync?.closeSync());
    };
  }, [services, userId, apiClient, attemptCount]);

  function retryLoading(): void {
    setSync('loading');
    setAttemptCount(count => count + 1);
  }

  if (sync === 'unreadable') return <StorageErrorScreen onRetry={retryLoading} />;
  if (sync === 'loading') {
    return (
      <Screen>
        <LoadingSkeleton />
      </Screen>
    );
  }
  return (
    <DriverSyncContext value={sync}>
      <Provider store={sync.store}>{children}</Provider>
    </DriverSyncContext>
  );
}
