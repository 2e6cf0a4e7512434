import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignedInContext, useSessionState } from '../core/session.context';
import { colors } from '../shared/theme';
import { DispatcherNavigator } from './dispatcher.navigator';
import { DriverNavigator } from './driver.navigator';
import { SignedOutNavigator } from './signed-out.navigator';

const { primary, background, card, text, border, danger } = colors;
const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { primary, background, card, text, border, notification: danger },
};

/** Selects the navigator for whoever is signed in. The keys drop all screen state when that changes. */
export function SessionNavigator(): ReactElement | null {
  const session = useSessionState();
  if (session.status === 'restoring') return null;

  if (session.status === 'signedOut') {
    return (
      <NavigationContainer key="signed-out" theme={NAVIGATION_THEME}>
        <SignedOutNavigator />
      </NavigationContainer>
    );
  }

  const { id, role } = session.user;
  return (
    <NavigationContainer key={`${role}-${id}`} theme={NAVIGATION_THEME}>
      <SignedInContext value={session}>
        {role === 'driver' ? <DriverNavigator /> : <DispatcherNavigator />}
      </SignedInContext>
    </NavigationContainer>
  );
}
