import { sessionSchema } from '@kilopost/domain';
import { cleanupAsync, screen } from '@testing-library/react-native';
import type { ApiCaller, ApiSession } from '../../dev/api-client';
import { createFakeDeviceServices } from '../../dev/fakes/fake-device-services';
import { createLoopbackServer } from '../../dev/fakes/loopback-server';
import { startApiProcess, type ApiProcess } from './api-process';
import { renderApp } from './render-app';

/**
 * Runs the real API, on a database of its own, for the tests of the calling file.
 * A dispatcher's lists span all users, so their tests need `isResetBeforeEachTest`.
 */
export function setUpRealApi({ isResetBeforeEachTest = false } = {}): ApiCaller {
  const api = { baseUrl: '' };
  let apiProcess: ApiProcess;
  beforeAll(async () => {
    apiProcess = await startApiProcess();
    api.baseUrl = apiProcess.baseUrl;
  });
  beforeEach(async () => {
    if (isResetBeforeEachTest) await apiProcess.resetData();
    api.baseUrl = apiProcess.baseUrl;
  });
  afterAll(() => apiProcess.stop());
  return api;
}

/** Opens the app on a new phone, at Sign-in. */
export async function openSignedOutPhone(api: ApiCaller) {
  const device = createFakeDeviceServices(createLoopbackServer(api.baseUrl));
  await renderApp(device);
  return device;
}

/** Closes the app that is on screen, and opens it on a new phone where `session` is signed in. */
export async function openPhone(session: ApiSession) {
  await cleanupAsync();
  const device = createFakeDeviceServices(createLoopbackServer(session.baseUrl));
  device.storeSession(sessionSchema.parse(session));
  await renderApp(device);
  await screen.findByLabelText('Profile');
  return device;
}
