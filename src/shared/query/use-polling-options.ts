import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 15_000;

/** Query options that fetch when the screen gains focus, and poll for as long as it has it. */
export function usePollingOptions(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: POLLING_INTERVAL_MS };
}
