import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverTabParams } from '../core/route-params';
import { ExpenseDetailScreen, ExpenseFormScreen, ExpenseListScreen } from '../modules/expenses';
import { MapScreen } from '../modules/map';
import { MediaViewerScreen } from '../modules/media';
import { DriverSyncProvider, SyncQueueScreen } from '../modules/outbox';
import { DriverProfileScreen } from '../modules/profile';
import { FORM_SCREEN_OPTIONS, StackNavigator, StackScreen } from './stack';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<DriverTabParams>();

function DriverTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();

  return (
    <Tabs.Navigator screenOptions={tabBarOptions}>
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
