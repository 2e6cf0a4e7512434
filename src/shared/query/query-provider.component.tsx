import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDeviceServices } from '../../core/device-services.context';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The reported network status can be wrong, so it never pauses a request; a failure shows Retry.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        // Data is dropped with its last screen, so a form never opens on an outdated copy.
        gcTime: 0,
      },
    },
  });
}

/** One user's cache of online data. Queries refetch on foreground and on reconnect. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { appLifecycle, networkStatus } = useDeviceServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => appLifecycle.addListener(isForeground => focusManager.setFocused(isForeground)),
    [appLifecycle],
  );
  useEffect(
    () => networkStatus.addListener(isConnected => onlineManager.setOnline(isConnected)),
    [networkStatus],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
