import { AppState } from 'react-native';
import { appLifecycle } from '../app-lifecycle.adapter';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.clearAllMocks());

it.each([
  { states: ['background', 'active'], expectedValues: [false, true] },
  { states: ['inactive', 'background', 'active'], expectedValues: [false, true] },
  { states: ['inactive', 'active'], expectedValues: [] },
] as const)('reports the states $states as $expectedValues', ({ states, expectedValues }) => {
  const listener = jest.fn();
  appLifecycle.addListener(listener);
  const [, emitState] = addEventListener.mock.calls[0];

  states.forEach(state => emitState(state));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});

it('removes its subscription', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const removeListener = appLifecycle.addListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalled();
});
