import { screen } from '@testing-library/react-native';
import { buildOrder } from '../../../../tests/builders/order.builders';
import {
  createDriverPhone,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderDriverApp,
} from '../../../../tests/support/render-app';

/** Accepts an order while the server is unavailable, and opens Profile. */
async function openProfileWithQueuedItem() {
  const order = buildOrder({ status: 'assigned' });
  const { server, device } = createDriverPhone([order]);
  server.failRequests('service_unavailable', { route: 'POST /orders', count: Infinity });
  await renderApp(device);
  await pressButton(new RegExp(order.code));
  await pressButton('Accept');
  await screen.findByRole('button', { name: /^Start leg/, disabled: false });
  await pressButton('Back');
  await openTab('Profile');
  return { server, order };
}

describe('with nothing queued', () => {
  beforeEach(async () => {
    await renderDriverApp();
    await openTab('Profile');
  });

  it('shows the name, role and vehicle plate', () => {
    expect(screen.getByText('Nguyễn Văn A')).toBeOnTheScreen();
    expect(screen.getByText('Driver · 51C-123.45')).toBeOnTheScreen();
  });

  it('states that location is never read in the background', async () => {
    await pressButton('How your location is used');

    expect(await screen.findByText(/never reads it in the background/)).toBeOnTheScreen();
  });

  it('switches the language', async () => {
    await pressButton(/^Language/);

    await pressControl('radio', 'Tiếng Việt');

    expect(await screen.findByText('Tài xế · 51C-123.45')).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('with a queued item', () => {
  it('shows the queue count', async () => {
    await openProfileWithQueuedItem();

    expect(screen.getByText('1 item not synced')).toBeOnTheScreen();
  });

  it('sends the item on "Sync now"', async () => {
    const { server, order } = await openProfileWithQueuedItem();
    server.clearFaults();

    await pressButton('Sync now');

    await screen.findByText('Everything is synced');
    expect(server.getOrder(order.id).status).toBe('accepted');
  });

  it('warns before signing out', async () => {
    await openProfileWithQueuedItem();

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 item is not synced/)).toBeOnTheScreen();
  });
});
