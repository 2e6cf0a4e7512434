import { screen } from '@testing-library/react-native';
import { createUser, fetchResetCode } from '../../../../tests/support/api-accounts';
import { openSignedOutPhone, setUpRealApi } from '../../../../tests/support/real-api';
import { fillField, pressButton, submitSignIn } from '../../../../tests/support/render-app';

const api = setUpRealApi();

async function submitNewPassword(newPassword: string) {
  await fillField('New password', newPassword);
  await pressButton('Save and sign in');
}

describe('a temporary password', () => {
  beforeEach(async () => {
    const { username } = await createUser(api, {
      password: 'temporary-1',
      isPasswordTemporary: true,
    });
    await openSignedOutPhone(api);
    await submitSignIn(username, 'temporary-1');
  });

  it('signs in once it is replaced', async () => {
    await submitNewPassword('my own password');

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a new password'],
    ['1234567', 'Use at least 8 characters'],
    ['x'.repeat(129), 'Use at most 128 characters'],
    ['temporary-1', 'Choose a password that differs from the temporary one'],
  ])('cannot be replaced by "%s"', async (newPassword, expectedMessage) => {
    await submitNewPassword(newPassword);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a forgotten password', () => {
  async function requestResetCode() {
    const { username } = await createUser(api);
    await openSignedOutPhone(api);
    await fillField('Username', username);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByLabelText('Six-digit code');
    return fetchResetCode(api, username);
  }

  it('signs in after the mailed code and a new password', async () => {
    await fillField('Six-digit code', await requestResetCode());

    await submitNewPassword('my new password');

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });

  it('says that a wrong code is wrong', async () => {
    const code = await requestResetCode();
    const wrongCode = code.replace(/\d/, digit => String((Number(digit) + 1) % 10));
    await fillField('Six-digit code', wrongCode);

    await submitNewPassword('my new password');

    expect(await screen.findByText('This code is wrong or has expired')).toBeOnTheScreen();
  });

  it('says to contact the company if no code arrives', async () => {
    await requestResetCode();

    expect(screen.getByText(/^If no code arrives, contact your company/)).toBeOnTheScreen();
  });
});
