import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import type { StackParams } from '../core/route-params';
import { ReportingErrorBoundary } from '../shared/components/error-boundary.component';
import { SheetProvider } from '../shared/components/sheets/sheet-provider.component';

const Stack = createNativeStackNavigator<StackParams>();

export const StackScreen = Stack.Screen;

/**
 * Forms slide up like modals but stay cards: on iOS a native modal would cover the bottom sheets and toasts.
 * The swipe gesture is off so that a signature stroke cannot close the screen.
 */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export function StackNavigator({ children }: { children: ReactNode }): ReactElement {
  return (
    <SheetProvider>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={screen => <ReportingErrorBoundary>{screen.children}</ReportingErrorBoundary>}
      >
        {children}
      </Stack.Navigator>
    </SheetProvider>
  );
}
