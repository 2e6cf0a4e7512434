import type { DriverAction, Order, User } from '@kilopost/domain';
import { PHOTO_JPEG_BASE64 } from '../../dev/fakes/fake-images';
import { createFakeSyncDevice, type FakeSyncDevice } from '../../dev/fakes/fake-sync-device';
import { createInMemoryServer, type InMemoryServer } from '../../dev/fakes/in-memory-server';
import { getMediaFilePath } from '../../src/core/media-files';
import { createSessionManager, type SignedInState } from '../../src/core/session-manager';
import { selectOrder } from '../../src/store/order.selectors';
import { getMediaFormat, isMediaAction } from '../../src/store/outbox-item';
import { openDriverSync } from '../../src/sync/driver-sync';
import { buildUser, CURRENT_TIME } from '../builders/order.builders';

export type SyncPhone = Awaited<ReturnType<typeof launchApp>>;

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));
  afterEach(() => jest.useRealTimers());
}

/** With no duration, lets every request that needs no timer finish. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Restores the session that `device` has stored. */
export async function restoreSession(device: FakeSyncDevice) {
  const sessionManager = createSessionManager(device.services);
  await sessionManager.restoreSession();
  return { sessionManager, ...(sessionManager.getState() as SignedInState) };
}

/** Starts the data layer without React, as the app does at launch. */
export async function launchApp(server: InMemoryServer, device: FakeSyncDevice) {
  const { sessionManager, user, apiClient } = await restoreSession(device);
  const sync = await openDriverSync(device.services, user.id, apiClient);
  await advanceTime();

  return {
    server,
    device,
    sessionManager,
    sync,
    getState: sync.store.getState,
    getItems: () => sync.store.getState().outbox.items,
    getOrder: (orderId: string) => selectOrder(sync.store.getState(), orderId),
    /** Lists each item as its kind followed by `queued` or its failure code. */
    describeItems: () =>
      sync.store
        .getState()
        .outbox.items.map(item => `${item.action.kind} ${item.failureCode ?? 'queued'}`),
    /** Writes the files of the actions, saves the actions, and lets the worker run. */
    saveActions: async (orderId: string, ...actions: DriverAction[]) => {
      for (const action of actions.filter(isMediaAction)) {
        const filePath = getMediaFilePath(user.id, action.id, getMediaFormat(action));
        device.storage.files.set(filePath, PHOTO_JPEG_BASE64);
      }
      await sync.saveActions(orderId, actions);
      await advanceTime();
    },
    reconnectNetwork: async () => {
      device.setAirplaneMode(false);
      await advanceTime();
    },
    signOut: async () => {
      await sessionManager.endSession();
      await sync.closeSync();
    },
  };
}

/** Returns a signed-in driver's phone that has loaded `orders`. The request log starts empty. */
export async function startPhone(orders: Order[]) {
  const server = createInMemoryServer();
  orders.forEach(order => server.putOrder(order));
  const phone = await signInUser({ server, device: createFakeSyncDevice(server) }, buildUser());
  server.requestLog.length = 0;
  return phone;
}

export async function startOfflinePhone(orders: Order[]) {
  const phone = await startPhone(orders);
  phone.device.setAirplaneMode(true);
  return phone;
}

export function signInUser(
  { server, device }: { server: InMemoryServer; device: FakeSyncDevice },
  user: User,
) {
  device.storeSession(server.createSession(user));
  return launchApp(server, device);
}

/** Returns a device with exactly what is on disk now, as a killed process leaves it. */
export async function killApp({ server, device, sync }: SyncPhone) {
  const nextDevice = createFakeSyncDevice(server);
  device.storage.values.forEach((value, key) => nextDevice.storage.values.set(key, value));
  device.storage.files.forEach((content, path) => nextDevice.storage.files.set(path, content));
  nextDevice.storeSession(JSON.parse(String(await device.services.tokenStorage.readEntry())));
  await sync.closeSync();
  return nextDevice;
}

export async function restartApp(phone: SyncPhone, { isOffline = false } = {}) {
  const device = await killApp(phone);
  device.setAirplaneMode(isOffline);
  return launchApp(phone.server, device);
}

/** Makes the server execute its next request at once, and answer it after `delayMs`. */
export function delayNextResponse(server: InMemoryServer, delayMs: number) {
  const { handleRequest } = server;
  server.handleRequest = async request => {
    server.handleRequest = handleRequest;
    const response = await handleRequest(request);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return response;
  };
}

export function listWriteRequests(server: InMemoryServer) {
  return server.requestLog.filter(route => !route.startsWith('GET'));
}
