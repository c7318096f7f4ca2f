import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports %s as isForeground %s', (state, expected) => {
  AppState.currentState = state;
  expect(lifecycle.isForeground()).toBe(expected);
});

test.each([
  ['ios', ['inactive', 'background', 'inactive', 'active']],
  ['android', ['background', 'active']],
] as const)('notifies once for leaving and once for returning on %s', (_os, states) => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  states.forEach((state) => addEventListener.mock.lastCall?.[1](state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes its subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = lifecycle.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
