import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkStatus } from '../network-status.adapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('turns off the reachability probe', () => {
  createNetworkStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetworkStatus().addListener(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  emitState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
