export { ChangePasswordScreen } from './screens/change-password/change-password.screen';
export { ForgotPasswordScreen } from './screens/forgot-password/forgot-password.screen';
export { ResetPasswordScreen } from './screens/reset-password/reset-password.screen';
export { SignInScreen } from './screens/sign-in/sign-in.screen';
