export const auth = {
  tagline: 'Sign in with your company account',
  username: 'Username',
  password: 'Password',
  newPassword: 'New password',
  newPasswordHint: 'At least {{limit}} characters',
  code: 'Six-digit code',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  required: {
    username: 'Enter your username',
    password: 'Enter your password',
    newPassword: 'Enter a new password',
    code: 'Enter the code from the email',
  },
  forgotTitle: 'Forgot password',
  forgotMessage:
    "Enter your username. We'll send a six-digit code to your account's email address.",
  sendCode: 'Send code',
  resetTitle: 'Reset password',
  resetMessage:
    'If the account "{{username}}" has an email address, a code is on its way. It works once, for ten minutes.',
  noCodeMessage:
    'If no code arrives, contact your company. They can give you a temporary password.',
  sendNewCode: 'Send a new code',
  codeRequested: 'New code requested',
  changeTitle: 'Choose your password',
  changeMessage: 'You signed in with a temporary password. Choose your own to continue.',
  passwordUnchanged: 'Choose a password that differs from the temporary one',
  savePassword: 'Save and sign in',
  passwordChanged: 'Password changed',
};
