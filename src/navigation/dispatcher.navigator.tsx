import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DispatcherTabParams } from '../core/route-params';
import { MediaViewerScreen } from '../modules/media';
import { DispatcherProfileScreen } from '../modules/profile';
import { QueryProvider } from '../shared/query/query-provider.component';
import { FORM_SCREEN_OPTIONS, StackNavigator, StackScreen } from './stack';
import { createTabOptions, useTabBarOptions } from './tab-options';

const Tabs = createBottomTabNavigator<DispatcherTabParams>();

function DispatcherTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();

  return (
    <Tabs.Navigator screenOptions={tabBarOptions}>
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
          name="MediaViewer"
          component={MediaViewerScreen}
          options={FORM_SCREEN_OPTIONS}
        />
      </StackNavigator>
    </QueryProvider>
  );
}
