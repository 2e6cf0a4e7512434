import { screen } from '@testing-library/react-native';
import { createUser, updateUser } from '../support/api-accounts';
import { openSignedOutPhone, setUpRealApi } from '../support/real-api';
import { submitSignIn } from '../support/render-app';

const api = setUpRealApi();

describe('No self-sign-up', () => {
  it('offers no sign-up option', async () => {
    await openSignedOutPhone(api);

    const buttons = await screen.findAllByRole('button');

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Show password',
      'Forgot password?',
      'Sign in',
    ]);
  });

  it('tells a disabled account to contact the company', async () => {
    const account = await createUser(api);
    await updateUser(api, account.id, { active: false });
    await openSignedOutPhone(api);

    await submitSignIn(account.username, account.password);

    expect(await screen.findByText('Account disabled, contact your company')).toBeOnTheScreen();
  });
});
