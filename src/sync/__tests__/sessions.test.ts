import { HOUR_MS, listPhotos } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildOrderInProgress,
  buildStop,
  buildUser,
  DRIVER_ID,
  STOP_COORDINATES,
} from '../../../tests/builders/order.builders';
import {
  advanceTime,
  delayNextResponse,
  installFakeClock,
  listWriteRequests,
  restartApp,
  signInUser,
  startOfflinePhone,
  startPhone,
} from '../../../tests/support/sync-phone';
import { getMediaFilePath } from '../../core/media-files';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);
const photo = buildAction('addPhoto', { stopId: stop.id });
const expense = buildAction('createExpense', { orderId: order.id });
const otherDriver = buildUser({ id: '00000000-0000-4000-8000-0000000000b2', username: 'driver.b' });

async function startPhoneWithQueuedPhoto() {
  const phone = await startOfflinePhone([order]);
  await phone.saveActions(order.id, photo);
  return phone;
}

describe('an upload and a list request that both get 401', () => {
  it('share one refresh and are both retried', async () => {
    const phone = await startPhoneWithQueuedPhoto();

    phone.server.expireAccessTokens();
    await phone.reconnectNetwork();

    expect(phone.server.requestLog.sort()).toEqual([
      'GET /orders',
      'GET /orders',
      'POST /auth/refresh',
      'POST /media',
      'POST /media',
    ]);
    expect(phone.getItems()).toEqual([]);
  });

  it('both settle and end the session once when the refresh is refused', async () => {
    const phone = await startPhoneWithQueuedPhoto();
    const listener = jest.fn();
    phone.sessionManager.subscribe(listener);

    phone.server.revokeSessions();
    phone.device.setAirplaneMode(false);
    await phone.sync.syncNow();

    expect(phone.sessionManager.getState()).toEqual({ status: 'signedOut', endReason: 'expired' });
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it.each(['invalid_token', 'account_disabled', 'password_change_required'] as const)(
  'keeps the item queued when %s ends the session',
  async errorCode => {
    const phone = await startPhoneWithQueuedPhoto();

    phone.server.failRequests(errorCode, { route: 'POST /media', count: Infinity });
    await phone.reconnectNetwork();

    expect(phone.sessionManager.getState().status).toBe('signedOut');
    expect(phone.describeItems()).toEqual(['addPhoto queued']);
  },
);

it('stays signed in when the refresh response is lost and signal returns an hour later', async () => {
  const phone = await startPhone([order]);
  phone.server.expireAccessTokens();
  phone.server.failRequests('lost_response', { route: 'POST /auth/refresh' });
  await phone.saveActions(order.id, expense);

  phone.device.setAirplaneMode(true);
  await advanceTime(HOUR_MS);
  await phone.reconnectNetwork();

  expect(phone.sessionManager.getState().status).toBe('signedIn');
  expect(phone.getItems()).toEqual([]);
});

it('shows orders and queues actions when it opens offline with an expired access token', async () => {
  const phone = await startPhone([order]);
  phone.server.expireAccessTokens();

  const restartedPhone = await restartApp(phone, { isOffline: true });
  await restartedPhone.saveActions(order.id, expense);

  expect(restartedPhone.getOrder(order.id)?.expenses).toHaveLength(1);
});

describe('signing out', () => {
  async function signOutDuringRequest() {
    const phone = await startPhone([order]);
    delayNextResponse(phone.server, 5_000);
    await phone.saveActions(order.id, expense, photo);
    await phone.signOut();
    await advanceTime();
    phone.server.requestLog.length = 0;
    return phone;
  }

  it('keeps only the outbox and its files', async () => {
    const phone = await startPhone([order]);
    phone.sync.recordPosition({
      ...STOP_COORDINATES,
      accuracyM: 10,
      isMocked: false,
      timestampMs: 0,
    });
    await phone.saveActions(order.id, buildAction('addPhoto', { stopId: stop.id }));
    phone.device.setAirplaneMode(true);
    await phone.saveActions(order.id, photo);

    await phone.signOut();

    const { values, files } = phone.device.storage;
    expect([...values.keys()]).toEqual([`persist:${DRIVER_ID}:outbox`]);
    expect([...files.keys()]).toEqual([getMediaFilePath(DRIVER_ID, photo.id, 'jpeg')]);
  });

  it("lets the next driver see and send nothing of the previous driver's", async () => {
    const phone = await signInUser(await signOutDuringRequest(), otherDriver);

    await advanceTime(HOUR_MS);

    expect(phone.getItems()).toEqual([]);
    expect(phone.getOrder(order.id)).toBeUndefined();
    expect(listWriteRequests(phone.server)).toEqual([]);
  });

  it("sends the items at their owner's next sign-in", async () => {
    const phone = await signInUser(await signOutDuringRequest(), otherDriver);
    await phone.signOut();

    await signInUser(phone, buildUser());

    expect(listPhotos(phone.server.getOrder(order.id))).toHaveLength(1);
  });

  it('does not let a late response overwrite the outbox of the next session', async () => {
    const phone = await signInUser(await signOutDuringRequest(), buildUser());
    phone.server.failRequests('timeout');
    await phone.saveActions(order.id, buildAction('createCheckIn', { stopId: stop.id }));

    await advanceTime(5_000);

    const restartedPhone = await restartApp(phone, { isOffline: true });
    expect(restartedPhone.describeItems()).toEqual(['createCheckIn queued']);
  });

  it('opens the next session only after the last write of the previous one', async () => {
    const phone = await startPhone([order]);
    jest
      .spyOn(phone.device.services.keyValueStorage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        await new Promise(resolve => setTimeout(resolve, 1_000));
        phone.device.storage.values.set(key, value);
      });
    void phone.sync.saveActions(order.id, [expense]);
    void phone.signOut();
    await advanceTime();

    void signInUser(phone, buildUser());
    await advanceTime(1_000);

    expect(phone.server.getOrder(order.id).expenses).toHaveLength(1);
  });
});
