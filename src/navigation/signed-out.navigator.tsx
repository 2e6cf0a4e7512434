import type { ReactElement } from 'react';
import {
  ChangePasswordScreen,
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInScreen,
} from '../modules/auth';
import { StackNavigator, StackScreen } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <StackNavigator>
      <StackScreen name="SignIn" component={SignInScreen} />
      <StackScreen name="ForgotPassword" component={ForgotPasswordScreen} />
      <StackScreen name="ResetPassword" component={ResetPasswordScreen} />
      <StackScreen name="ChangePassword" component={ChangePasswordScreen} />
    </StackNavigator>
  );
}
