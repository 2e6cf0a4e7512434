import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverTabParams } from '../core/route-params';
import { ExpenseDetailScreen, ExpenseFormScreen, ExpenseListScreen } from '../modules/expenses';
import { MapScreen } from '../modules/map';
import { MediaViewerScreen } from '../modules/media';
import { OrderDetailScreen, OrderListScreen, useInitialTab } from '../modules/orders';
import {
  DriverSyncProvider,
  selectOrderIdsInTab,
  SyncQueueScreen,
  useAppSelector,
} from '../modules/outbox';
import { DriverProfileScreen } from '../modules/profile';
import { CheckInScreen, SignatureScreen, StopCameraScreen, StopScreen } from '../modules/stops';
import { FORM_SCREEN_OPTIONS, StackNavigator, StackScreen } from './stack';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<DriverTabParams>();

function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const initialTab = useInitialTab();
  const newOrderCount = useAppSelector(state => selectOrderIdsInTab(state, 'new').length);

  return (
    <Tabs.Navigator screenOptions={tabBarOptions} backBehavior="history" {...initialTab}>
      <Tabs.Screen
        name="NewOrders"
        component={OrderListScreen}
        options={createTabOptions(t('orders.tab.new'), 'file-tray', newOrderCount)}
      />
      <Tabs.Screen
        name="ActiveOrders"
        component={OrderListScreen}
        options={createTabOptions(t('orders.tab.active'), 'navigate')}
      />
      <Tabs.Screen
        name="DoneOrders"
        component={OrderListScreen}
        options={createTabOptions(t('orders.tab.done'), 'checkmark-done')}
      />
      <Tabs.Screen
        name="Profile"
        component={DriverProfileScreen}
        options={createTabOptions(t('profile.title'), 'person')}
      />
    </Tabs.Navigator>
  );
}

export function DriverNavigator(): ReactElement {
  return (
    <DriverSyncProvider>
      <StackNavigator>
        <StackScreen name="DriverTabs" component={DriverTabs} />
        <StackScreen name="OrderDetail" component={OrderDetailScreen} />
        <StackScreen name="Stop" component={StopScreen} />
        <StackScreen name="CheckIn" component={CheckInScreen} options={FORM_SCREEN_OPTIONS} />
        <StackScreen name="StopCamera" component={StopCameraScreen} options={FORM_SCREEN_OPTIONS} />
        <StackScreen name="Signature" component={SignatureScreen} options={FORM_SCREEN_OPTIONS} />
        <StackScreen name="Map" component={MapScreen} />
        <StackScreen name="ExpenseList" component={ExpenseListScreen} />
        <StackScreen name="ExpenseDetail" component={ExpenseDetailScreen} />
        <StackScreen
          name="ExpenseForm"
          component={ExpenseFormScreen}
          options={FORM_SCREEN_OPTIONS}
        />
        <StackScreen name="SyncQueue" component={SyncQueueScreen} />
        <StackScreen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={FORM_SCREEN_OPTIONS}
        />
      </StackNavigator>
    </DriverSyncProvider>
  );
}
