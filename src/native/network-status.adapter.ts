import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../core/services/network';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google server. Without that probe only `isConnected` is valid.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    addListener: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
