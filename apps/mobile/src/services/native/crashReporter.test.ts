import Config from 'react-native-config';

import { createCrashReporter } from './crashReporter';

jest.mock('react-native-config', () => ({}));
jest.mock('@bugsnag/react-native', () => ({
  isStarted: jest.fn(),
  notify: jest.fn(),
  setUser: jest.fn(),
  start: jest.fn(),
}));

const library = jest.requireMock('@bugsnag/react-native');

function getStartOptions() {
  createCrashReporter();
  return library.start.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  library.start.mockImplementation(() => library.isStarted.mockReturnValue(true));
  Config.BUGSNAG_API_KEY = 'api-key';
});

test.each([undefined, ''])('does not call Bugsnag when the key is %j', (apiKey) => {
  Config.BUGSNAG_API_KEY = apiKey;
  const reporter = createCrashReporter();
  reporter.reportError(new Error('failed'));
  reporter.setUserId('user-1');
  expect(library.start).not.toHaveBeenCalled();
  expect(library.notify).not.toHaveBeenCalled();
  expect(library.setUser).not.toHaveBeenCalled();
});

test('disables reporting when Bugsnag fails to start', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  library.start.mockImplementation(() => {
    throw new Error('native client not started');
  });
  createCrashReporter().reportError(new Error('failed'));
  expect(library.notify).not.toHaveBeenCalled();
});

test('reports an error', () => {
  createCrashReporter().reportError(new Error('failed'));
  expect(library.notify).toHaveBeenCalledWith(new Error('failed'));
});

test('attaches only the user id, and detaches it on sign-out', () => {
  const reporter = createCrashReporter();
  reporter.setUserId('user-1');
  reporter.setUserId(null);
  expect(library.setUser.mock.calls).toEqual([['user-1'], [undefined]]);
});

test('redacts emails and tokens in error messages', () => {
  const event = { errors: [{ errorMessage: 'li.hua+jp@example.com sent eyJhbGc.eyJzdWI.c2-_n' }] };
  getStartOptions().onError(event);
  expect(event.errors).toEqual([{ errorMessage: '[email] sent [token]' }]);
});

test.each([
  ['log', false],
  ['request', true],
])('returns for a %s breadcrumb whether to keep it: %s', (type, expected) => {
  expect(getStartOptions().onBreadcrumb({ type })).toBe(expected);
});
