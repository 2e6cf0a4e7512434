import type { StackParams } from './route-params';

// Types the routes of `useNavigation()`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
