import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DispatcherTabParams } from '../core/route-params';
import {
  DispatchBoardScreen,
  MonitorMapScreen,
  OrderEditorScreen,
  OrderMonitorScreen,
} from '../modules/dispatch';
import {
  ExpenseQueueScreen,
  ExpenseReviewScreen,
  usePendingExpenseCount,
} from '../modules/expenses';
import { MediaViewerScreen } from '../modules/media';
import { DispatcherProfileScreen } from '../modules/profile';
import { QueryProvider } from '../shared/query/query-provider.component';
import { FORM_SCREEN_OPTIONS, StackNavigator, StackScreen } from './stack';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<DispatcherTabParams>();

function DispatcherTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  const pendingExpenseCount = usePendingExpenseCount();

  return (
    <Tabs.Navigator screenOptions={tabBarOptions}>
      <Tabs.Screen
        name="DispatchBoard"
        component={DispatchBoardScreen}
        options={createTabOptions(t('dispatch.board.tab'), 'albums')}
      />
      <Tabs.Screen
        name="ExpenseQueue"
        component={ExpenseQueueScreen}
        options={createTabOptions(t('expenses.title'), 'receipt', pendingExpenseCount)}
      />
      <Tabs.Screen
        name="Profile"
        component={DispatcherProfileScreen}
        options={createTabOptions(t('profile.title'), 'person')}
      />
    </Tabs.Navigator>
  );
}

export function DispatcherNavigator(): ReactElement {
  return (
    <QueryProvider>
      <StackNavigator>
        <StackScreen name="DispatcherTabs" component={DispatcherTabs} />
        <StackScreen
          name="OrderEditor"
          component={OrderEditorScreen}
          options={FORM_SCREEN_OPTIONS}
        />
        <StackScreen name="OrderMonitor" component={OrderMonitorScreen} />
        <StackScreen name="MonitorMap" component={MonitorMapScreen} />
        <StackScreen name="ExpenseReview" component={ExpenseReviewScreen} />
        <StackScreen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={FORM_SCREEN_OPTIONS}
        />
      </StackNavigator>
    </QueryProvider>
  );
}
