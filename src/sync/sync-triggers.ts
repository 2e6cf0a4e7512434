import { MINUTE_MS } from '@kilopost/domain';
import type { DeviceServices } from '../core/services/device-services';
import { connectivityChanged, selectIsOffline } from '../store/sync-status.slice';
import type { UserStore } from '../store/user-store';

const REFRESH_INTERVAL_MS = MINUTE_MS;

interface SyncHandlers {
  syncNow: () => Promise<void>;
  refreshOrders: () => Promise<void>;
}

/**
 * Syncs on foreground and on reconnect, and refreshes the orders every minute in the foreground.
 * The network status never gates a request, because phones misreport it. Returns the stop function.
 */
export function startSyncTriggers(
  { appLifecycle, networkStatus }: Pick<DeviceServices, 'appLifecycle' | 'networkStatus'>,
  store: UserStore,
  { syncNow, refreshOrders }: SyncHandlers,
): () => void {
  let isInForeground = true;

  const refreshTimer = setInterval(() => {
    if (isInForeground) void refreshOrders();
  }, REFRESH_INTERVAL_MS);

  const removeLifecycleListener = appLifecycle.addListener(isForeground => {
    isInForeground = isForeground;
    if (isForeground) void syncNow();
  });

  const removeNetworkListener = networkStatus.addListener(isConnected => {
    const wasOffline = selectIsOffline(store.getState());
    store.dispatch(connectivityChanged(isConnected));
    if (isConnected && wasOffline) void syncNow();
  });

  return () => {
    clearInterval(refreshTimer);
    removeLifecycleListener();
    removeNetworkListener();
  };
}
