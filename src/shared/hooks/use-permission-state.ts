import { useCallback, useEffect, useState } from 'react';
import { toError } from '../../core/api-error';
import { useDeviceServices } from '../../core/device-services.context';
import type { LocationAccess } from '../../core/services/permissions';

/** Every CameraAccess value is also a LocationAccess value. */
type AccessQuery = () => Promise<LocationAccess>;

interface PermissionState {
  /** Null until the first query has answered. */
  access: LocationAccess | null;
  /** Runs a check or a request and stores its answer. A query that rejects counts as `denied`. */
  updateAccess: (queryAccess: AccessQuery) => Promise<LocationAccess>;
}

/** Calls `checkAccess` on mount and on every return to the app, which may be from Settings. */
export function usePermissionState(checkAccess: AccessQuery): PermissionState {
  const { appLifecycle, crashReporter } = useDeviceServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  const updateAccess = useCallback(
    (queryAccess: AccessQuery) =>
      queryAccess()
        .catch((error: unknown): LocationAccess => {
          crashReporter.reportError(toError(error));
          return 'denied';
        })
        .then(newAccess => {
          // On Android a check reports a refused permission as requestable.
          setAccess(oldAccess =>
            oldAccess === 'denied' && newAccess === 'requestable' ? oldAccess : newAccess,
          );
          return newAccess;
        }),
    [crashReporter],
  );

  useEffect(() => {
    void updateAccess(checkAccess);
    return appLifecycle.addListener(isForeground => {
      if (isForeground) void updateAccess(checkAccess);
    });
  }, [appLifecycle, checkAccess, updateAccess]);

  return { access, updateAccess };
}
