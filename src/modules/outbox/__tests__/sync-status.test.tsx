import { act, screen } from '@testing-library/react-native';
import { buildAction } from '../../../../tests/builders/action.builders';
import { buildOrderInProgress, buildStop } from '../../../../tests/builders/order.builders';
import { buildOutboxItem, createPhoneWithOutbox } from '../../../../tests/support/outbox-steps';
import {
  openTab,
  pressButton,
  renderApp,
  renderDriverApp,
} from '../../../../tests/support/render-app';
import { installFakeClock } from '../../../../tests/support/sync-phone';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);

function createPhoneWithQueuedCheckIn() {
  return createPhoneWithOutbox(order, [
    buildOutboxItem(order, buildAction('createCheckIn', { stopId: stop.id })),
  ]);
}

async function renderWithCheckInAnswered(errorCode: 'service_unavailable' | 'note_required') {
  const phone = await createPhoneWithQueuedCheckIn();
  phone.server.failRequests(errorCode, { route: 'POST' });
  await renderApp(phone.device);
  return phone;
}

describe('the banner', () => {
  it('is absent while the phone is online and synced', async () => {
    await renderDriverApp([order]);

    expect(screen.queryByText(/offline|not synced|failed/)).toBeNull();
  });

  it('appears when the phone goes offline', async () => {
    const { device } = await renderDriverApp([order]);

    act(() => device.setAirplaneMode(true));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it.each([
    ['service_unavailable', /^1 item not synced/],
    ['note_required', /^1 item failed/],
  ] as const)('after %s reads %s and opens the queue', async (errorCode, label) => {
    await renderWithCheckInAnswered(errorCode);
    await openTab('New');

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Sync queue' })).toBeOnTheScreen();
  });
});

it('shows the reason of a failure on its order', async () => {
  await renderWithCheckInAnswered('note_required');

  await openTab('Active');
  await pressButton(new RegExp(order.code));

  expect(screen.getByText('A note is needed to check in from this far')).toBeOnTheScreen();
});

describe('"Sync now" on Profile', () => {
  it('sends the queue and shows the time', async () => {
    await renderWithCheckInAnswered('service_unavailable');
    await openTab('Profile');

    await pressButton('Sync now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText('Last synced today at 09:00')).toBeOnTheScreen();
  });

  it('says why it could not sync', async () => {
    const { server } = await renderDriverApp([order]);
    await openTab('Profile');
    server.failRequests('login_page');

    await pressButton('Sync now');

    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  async function renderWithUnreadableStorage() {
    const phone = await createPhoneWithQueuedCheckIn();
    phone.device.storage.setReadsFailing(true);
    await renderApp(phone.device);
    return phone;
  }

  it("replaces the driver's screens", async () => {
    await renderWithUnreadableStorage();

    expect(screen.getByText("Can't read your saved work")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Profile')).toBeNull();
  });

  it('loses nothing when Retry can read it', async () => {
    const { server, device } = await renderWithUnreadableStorage();
    device.storage.setReadsFailing(false);

    await pressButton('Retry');

    expect(server.getOrder(order.id).legs[0].stops[0].status).toBe('arrived');
  });

  it('still lets the driver sign out', async () => {
    await renderWithUnreadableStorage();

    await pressButton('Sign out');

    expect(screen.getByLabelText('Username')).toBeOnTheScreen();
  });
});
