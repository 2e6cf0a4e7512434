import type { Photo, Signature } from '@kilopost/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type OrderParams = { orderId: string };
type StopParams = { orderId: string; stopId: string };

export type DriverTabParams = {
  NewOrders: undefined;
  ActiveOrders: undefined;
  DoneOrders: undefined;
  Profile: undefined;
};

export type DispatcherTabParams = {
  DispatchBoard: undefined;
  ExpenseQueue: undefined;
  Profile: undefined;
};

export type StackParams = {
  // Signed out
  SignIn: undefined;
  ForgotPassword: { username: string };
  ResetPassword: { username: string };
  ChangePassword: { username: string; currentPassword: string };

  // Driver
  DriverTabs: NavigatorScreenParams<DriverTabParams> | undefined;
  OrderDetail: OrderParams;
  Stop: StopParams;
  CheckIn: StopParams;
  StopCamera: StopParams;
  Signature: StopParams;
  Map: OrderParams;
  ExpenseList: OrderParams;
  ExpenseForm: { orderId: string; expenseId?: string };
  ExpenseDetail: { orderId: string; expenseId: string };
  SyncQueue: undefined;

  // Dispatcher
  DispatcherTabs: NavigatorScreenParams<DispatcherTabParams> | undefined;
  OrderEditor: { mode: 'edit' | 'duplicate'; orderId: string } | undefined;
  OrderMonitor: OrderParams;
  MonitorMap: { orderId: string; stopId?: string };
  /** With `queueFilter`, a decision opens the next pending expense that matches it. */
  ExpenseReview: { expenseId: string; queueFilter?: { driverId: string | null } };

  // Both roles
  MediaViewer: { media: Photo | Signature };
};

export type ScreenProps<RouteName extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  RouteName
>;
