import { act, screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../dev/fakes/fake-device-services';
import { createInMemoryServer } from '../../../../dev/fakes/in-memory-server';
import { buildUser, DRIVER_ID } from '../../../../tests/builders/order.builders';
import {
  pressButton,
  pressControl,
  renderApp,
  renderDriverApp,
  submitSignIn,
} from '../../../../tests/support/render-app';

const PASSWORD = 'correct-password';

async function renderSignIn({ deviceLanguageCode = 'en' } = {}) {
  const server = createInMemoryServer();
  server.addUser(buildUser({ username: 'driver.a' }), PASSWORD);
  const device = createFakeDeviceServices(server);
  device.setLanguageCode(deviceLanguageCode);
  await renderApp(device);
  return { server, device };
}

describe('signing in', () => {
  it('ignores case and surrounding spaces in the username', async () => {
    await renderSignIn();

    await submitSignIn(' Driver.A ', PASSWORD);

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });

  it('names each empty field', async () => {
    await renderSignIn();

    await pressButton('Sign in');

    expect(screen.getByText('Enter your username')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('keeps the username after a wrong password', async () => {
    await renderSignIn();

    await submitSignIn('driver.a', 'wrong-password');

    expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('driver.a');
  });

  it('signs in on Retry after the server was unreachable', async () => {
    const { device } = await renderSignIn();
    device.setAirplaneMode(true);
    await submitSignIn('driver.a', PASSWORD);
    await screen.findByText("Can't reach the server");
    device.setAirplaneMode(false);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  });
});

describe('a session that the server ends', () => {
  it('returns to Sign-in and says that the account is disabled', async () => {
    const { server, device } = await renderDriverApp();
    server.disableUser(DRIVER_ID);

    await act(async () => device.setForeground(true));

    expect(await screen.findByText('Account disabled, contact your company')).toBeOnTheScreen();
  });

  it('returns to Sign-in and says that the session has ended', async () => {
    const { server, device } = await renderDriverApp();
    server.revokeSessions();

    await act(async () => device.setForeground(true));

    expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  });
});

describe('language', () => {
  it.each([
    ['vi', 'Đăng nhập'],
    ['ko', 'Sign in'],
  ])('on a phone set to %s, labels the button %s', async (deviceLanguageCode, expectedLabel) => {
    await renderSignIn({ deviceLanguageCode });

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('keeps the selected language after a restart', async () => {
    const { device } = await renderSignIn();
    await pressControl('radio', 'Tiếng Việt');

    screen.unmount();
    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
  });
});
