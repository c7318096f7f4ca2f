import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const library = jest.requireMock('@react-native-community/netinfo');

function emitState(isConnected: boolean | null) {
  library.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
}

test('disables the reachability probe', () => {
  createNetwork();
  expect(library.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const network = createNetwork();
  emitState(isConnected);
  expect(network.isOnline()).toBe(expected);
});

test('notifies only when connectivity changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribe(listener);
  unsubscribe();
  emitState(false);
  expect(listener).not.toHaveBeenCalled();
});
