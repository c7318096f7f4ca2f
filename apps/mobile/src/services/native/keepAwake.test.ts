import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const library = jest.requireMock('expo-keep-awake');

describe.each([
  ['activate', library.activateKeepAwakeAsync],
  ['deactivate', library.deactivateKeepAwake],
] as const)('%s', (methodName, libraryFunction) => {
  test('passes the tag', () => {
    keepAwake[methodName]('paper');
    expect(libraryFunction).toHaveBeenCalledWith('paper');
  });

  test('handles the rejection that Android gives without an Activity', () => {
    const rejection = Promise.reject(new Error('no activity'));
    const attachHandler = jest.spyOn(rejection, 'catch');
    libraryFunction.mockReturnValueOnce(rejection);
    keepAwake[methodName]('paper');
    expect(attachHandler).toHaveBeenCalledTimes(1);
  });
});
