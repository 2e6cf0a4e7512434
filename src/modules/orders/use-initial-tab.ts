import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { RootState } from '../../store/root-reducer';
import { selectOrder, selectOrderIdsInTab, selectOrderListStatus, useAppSelector } from '../outbox';

type InitialTabName = 'NewOrders' | 'ActiveOrders';

/** Props of the tab navigator. */
interface InitialTab {
  initialRouteName: InitialTabName;
  screenListeners: { tabPress: () => void };
}

function selectInitialTabName(state: RootState): InitialTabName {
  const activeOrderIds = selectOrderIdsInTab(state, 'active');
  const isOnTrip = activeOrderIds.some(id => selectOrder(state, id)?.status === 'in_progress');
  const hasOnlyActiveOrders =
    activeOrderIds.length > 0 && selectOrderIdsInTab(state, 'new').length === 0;
  return isOnTrip || hasOnlyActiveOrders ? 'ActiveOrders' : 'NewOrders';
}

/** Opens the app on the tab that holds the driver's current work. */
export function useInitialTab(): InitialTab {
  const navigation = useNavigation();
  const initialRouteName = useAppSelector(selectInitialTabName);
  const isLoading = useAppSelector(state => selectOrderListStatus(state).isLoading);
  // After sign-in no order is cached, so the tab is selected again when the first list arrives.
  const isSelectionPendingRef = useRef(isLoading);

  useEffect(() => {
    if (isLoading || !isSelectionPendingRef.current) return;
    isSelectionPendingRef.current = false;
    if (navigation.isFocused()) navigation.navigate('DriverTabs', { screen: initialRouteName });
  }, [isLoading, initialRouteName, navigation]);

  function cancelSelection(): void {
    isSelectionPendingRef.current = false;
  }

  return { initialRouteName, screenListeners: { tabPress: cancelSelection } };
}
