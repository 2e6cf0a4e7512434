import Bugsnag from '@bugsnag/react-native';
import { createCrashReporter } from '../crash-reporter.adapter';

const mockStartNativeClient = jest.fn();

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
}));
jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    get: () => ({ startNativeClient: (...values: string[]) => mockStartNativeClient(...values) }),
  },
}));

const flushPromises = (): Promise<void> => new Promise(resolve => setTimeout(resolve));

beforeEach(() => {
  jest.resetAllMocks();
  mockStartNativeClient.mockResolvedValue(true);
});

it('drops an error that is reported before sign-in', async () => {
  const reporter = createCrashReporter();

  reporter.reportError(new Error('render failed'));
  reporter.startReporting('user-1');
  await flushPromises();

  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('identifies the user by id only', async () => {
  createCrashReporter().startReporting('user-1');
  await flushPromises();

  expect(jest.mocked(Bugsnag.setUser).mock.calls).toEqual([['user-1']]);
});

it('reports an error that occurs while the clients are starting', async () => {
  const reporter = createCrashReporter();
  const error = new Error('render failed');

  reporter.startReporting('user-1');
  reporter.reportError(error);
  await flushPromises();

  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});

it('stays off in a build without an API key', async () => {
  mockStartNativeClient.mockResolvedValue(false);
  const reporter = createCrashReporter();

  reporter.startReporting('user-1');
  reporter.reportError(new Error('render failed'));
  await flushPromises();

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('stays off when the JavaScript client fails to start', async () => {
  jest.mocked(Bugsnag.start).mockImplementation(() => {
    throw new Error('Configuration could not be loaded from native client');
  });
  const reporter = createCrashReporter();

  reporter.startReporting('user-1');
  reporter.reportError(new Error('render failed'));
  await flushPromises();

  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

it('sets an empty user id at sign-out, which makes the native client discard events', async () => {
  const reporter = createCrashReporter();

  reporter.startReporting('user-1');
  reporter.stopReporting();
  await flushPromises();

  expect(Bugsnag.setUser).toHaveBeenLastCalledWith('');
});

it('changes the user without a second start at the next sign-in', async () => {
  const reporter = createCrashReporter();

  reporter.startReporting('user-1');
  reporter.stopReporting();
  reporter.startReporting('user-2');
  await flushPromises();

  expect(Bugsnag.start).toHaveBeenCalledTimes(1);
  expect(Bugsnag.setUser).toHaveBeenLastCalledWith('user-2');
});

it.each([
  ['accessToken', true],
  ['Authorization', true],
  ['fullName', true],
  ['lat', true],
  ['lng', true],
  ['non-error parameter', true],
  ['emulator', false],
])('passes a redaction pattern whose match with %s is %s', (key, isRedacted) => {
  createCrashReporter().startReporting('user-1');

  const [, redactedKeyPattern] = mockStartNativeClient.mock.calls[0];

  expect(new RegExp(redactedKeyPattern, 'i').test(key)).toBe(isRedacted);
});
