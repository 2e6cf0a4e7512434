// Runs Bugsnag's real JavaScript client, and checks what it passes to its native client.
import { AxiosError } from 'axios';
import { NativeModules } from 'react-native';
import { createCrashReporter } from '../crash-reporter.adapter';

const mockDispatch = jest.fn();

jest.mock('../specs/NativeCrashReporter', () => ({ startNativeClient: async () => true }));
jest.mock('@bugsnag/react-native/src/native', () => {
  globalThis.RN$Bridgeless = true;
  return {
    NativeClient: {
      configure: () => ({
        apiKey: '0'.repeat(32),
        autoDetectErrors: false,
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
      }),
      updateUser: jest.fn(),
      getPayloadInfo: () => ({ threads: [], breadcrumbs: [], app: {}, device: {} }),
      dispatch: report => mockDispatch(report),
    },
  };
});

NativeModules.BugsnagReactNativeEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

const reporter = createCrashReporter();
beforeAll(() => reporter.startReporting('user-1'));

function captureReport(error: Error) {
  return new Promise(resolve => {
    mockDispatch.mockImplementation(resolve);
    reporter.reportError(error);
  });
}

it('identifies the user by id alone', async () => {
  const report = await captureReport(new Error('render failed'));

  expect(report.user).toEqual({ id: 'user-1' });
});

it('omits the URL, token and body of a failed request', async () => {
  const error = new AxiosError('Network Error', 'ERR_NETWORK', {
    url: '/checkins',
    headers: { Authorization: 'Bearer secret-token' },
    data: '{"lat":10.7769}',
  });

  const reportJson = JSON.stringify(await captureReport(error));

  expect(reportJson).toContain('Network Error');
  expect(reportJson).not.toMatch(/checkins|secret-token|10\.7769/);
});
