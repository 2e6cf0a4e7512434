import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../theme';
import { useAsyncTask } from './use-async-task';

/** Pull-to-refresh whose spinner follows the user's pull only, never a background refresh. */
export function useRefreshControl(
  refreshData: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { isRunning, runTask } = useAsyncTask(refreshData);
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={() => runTask()}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
