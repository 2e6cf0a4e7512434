import { orderPageSchema } from '@kilopost/domain';
import { createFakeSyncDevice } from '../../../dev/fakes/fake-sync-device';
import { createInMemoryServer } from '../../../dev/fakes/in-memory-server';
import { buildUser, DISPATCHER_ID, DRIVER_ID } from '../../../tests/builders/order.builders';
import {
  advanceTime,
  delayNextResponse,
  installFakeClock,
  restoreSession,
} from '../../../tests/support/sync-phone';

installFakeClock();

const listRequest = { method: 'GET', path: '/orders', schema: orderPageSchema } as const;

function createSignedOutDevice() {
  const server = createInMemoryServer();
  return {
    server,
    device: createFakeSyncDevice(server),
    session: server.createSession(buildUser()),
  };
}

async function startSignedInDevice() {
  const { server, device, session } = createSignedOutDevice();
  device.storeSession(session);
  return { server, device, session, ...(await restoreSession(device)) };
}

describe('starting', () => {
  it('restores a started session at the next launch without a request', async () => {
    const { server, device, session } = createSignedOutDevice();
    const { sessionManager } = await restoreSession(device);

    await sessionManager.startSession(session);

    expect(await restoreSession(device)).toMatchObject({ status: 'signedIn', user: session.user });
    expect(server.requestLog).toEqual([]);
  });

  it('is signed out when the keychain is unreadable', async () => {
    const { device } = await startSignedInDevice();
    jest
      .spyOn(device.services.tokenStorage, 'readEntry')
      .mockRejectedValue(new Error('E_CRYPTO_FAILED'));

    expect(await restoreSession(device)).toMatchObject({ status: 'signedOut', endReason: null });
  });

  it('stays signed out when the keychain refuses the session', async () => {
    const { device, session } = createSignedOutDevice();
    const { sessionManager } = await restoreSession(device);
    jest.spyOn(device.services.tokenStorage, 'writeEntry').mockRejectedValue(new Error('locked'));

    await expect(sessionManager.startSession(session)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });

    expect(sessionManager.getState().status).toBe('signedOut');
  });

  it('starts the crash reporter with the user id', async () => {
    const { device } = await startSignedInDevice();

    expect(device.getCrashReporterUserId()).toBe(DRIVER_ID);
  });
});

describe('refreshing', () => {
  it('shares one request between a JSON request and an image', async () => {
    const { server, session, apiClient } = await startSignedInDevice();
    server.expireAccessTokens();

    await Promise.all([
      apiClient.sendRequest(listRequest),
      apiClient.refreshAccessToken(session.accessToken),
    ]);

    expect(server.requestLog).toEqual(['GET /orders', 'POST /auth/refresh', 'GET /orders']);
  });

  it('reuses the new token for a 401 that arrives after the refresh', async () => {
    const { server, session, apiClient } = await startSignedInDevice();
    const newToken = await apiClient.refreshAccessToken(session.accessToken);

    await expect(apiClient.refreshAccessToken(session.accessToken)).resolves.toBe(newToken);

    expect(server.requestLog).toEqual(['POST /auth/refresh']);
  });

  it('adopts and stores a changed role after role_forbidden', async () => {
    const { server, device, sessionManager, apiClient } = await startSignedInDevice();
    server.addUser(buildUser({ role: 'dispatcher' }));
    server.failRequests('role_forbidden');

    await apiClient.sendRequest(listRequest);
    await advanceTime();

    expect(sessionManager.getState()).toMatchObject({ user: { role: 'dispatcher' } });
    expect(await restoreSession(device)).toMatchObject({ user: { role: 'dispatcher' } });
  });

  it.each(['lost_response', 'login_page', 'internal_error', 'rate_limited'] as const)(
    'keeps the session when the refresh gets %s',
    async fault => {
      const { server, sessionManager, apiClient } = await startSignedInDevice();
      server.expireAccessTokens();
      server.failRequests(fault, { route: 'POST /auth/refresh' });

      await expect(apiClient.sendRequest(listRequest)).rejects.toMatchObject({
        code: 'network_unreachable',
      });

      expect(sessionManager.getState().status).toBe('signedIn');
    },
  );
});

describe('ending', () => {
  it('names a disabled account as the reason', async () => {
    const { server, sessionManager, apiClient } = await startSignedInDevice();
    server.disableUser(DRIVER_ID);

    await expect(apiClient.sendRequest(listRequest)).rejects.toMatchObject({
      code: 'session_ended',
    });

    expect(sessionManager.getState()).toEqual({
      status: 'signedOut',
      endReason: 'account_disabled',
    });
  });

  it('revokes the refresh token', async () => {
    const { server, sessionManager } = await startSignedInDevice();

    await sessionManager.endSession();
    await advanceTime();

    expect(server.requestLog).toEqual(['POST /auth/logout']);
  });

  it('deletes the tokens without waiting for the server', async () => {
    const { server, device, sessionManager } = await startSignedInDevice();
    server.failRequests('timeout');

    await sessionManager.endSession();

    await expect(device.services.tokenStorage.readEntry()).resolves.toBeNull();
  });

  it('stops the crash reporter', async () => {
    const { device, sessionManager } = await startSignedInDevice();

    await sessionManager.endSession();

    expect(device.getCrashReporterUserId()).toBeNull();
  });

  it('does not store the tokens of a refresh that returns afterwards', async () => {
    const { server, device, session, sessionManager, apiClient } = await startSignedInDevice();
    delayNextResponse(server, 1_000);
    const refresh = apiClient.refreshAccessToken(session.accessToken);
    await advanceTime();

    await sessionManager.endSession();
    await Promise.allSettled([refresh, advanceTime(1_000)]);

    await expect(device.services.tokenStorage.readEntry()).resolves.toBeNull();
  });

  it("does not let a late refusal end the next user's session", async () => {
    const { server, sessionManager, apiClient } = await startSignedInDevice();
    server.disableUser(DRIVER_ID);
    delayNextResponse(server, 1_000);
    const lateRequest = apiClient.sendRequest(listRequest);
    await advanceTime();

    await sessionManager.endSession();
    await sessionManager.startSession(server.createSession(buildUser({ id: DISPATCHER_ID })));
    await Promise.allSettled([lateRequest, advanceTime(1_000)]);

    expect(sessionManager.getState()).toMatchObject({ user: { id: DISPATCHER_ID } });
  });
});
