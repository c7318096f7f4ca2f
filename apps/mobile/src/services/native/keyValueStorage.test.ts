import { createMMKV } from 'react-native-mmkv';

import { createKeyValueStorage } from './keyValueStorage';

const mockInstance = {
  clearAll: jest.fn(),
  getAllKeys: jest.fn(),
  getString: jest.fn(),
  remove: jest.fn(),
  set: jest.fn(),
  trim: jest.fn(),
};
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(() => mockInstance) }));

const storage = createKeyValueStorage('progress');

test('opens its own instance and recovers it after corruption', () => {
  expect(createMMKV).toHaveBeenCalledWith({ id: 'progress', recoveryStrategy: 'recover-on-error' });
});

test.each([
  [undefined, null],
  ['', ''],
  ['{}', '{}'],
])('reads the stored value %j as %j', (storedValue, expected) => {
  mockInstance.getString.mockReturnValueOnce(storedValue);
  expect(storage.getItem('cards')).toBe(expected);
});

test('writes a value', () => {
  storage.setItem('cards', '{}');
  expect(mockInstance.set).toHaveBeenCalledWith('cards', '{}');
});

test('throws when a write fails', () => {
  mockInstance.set.mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  expect(() => storage.setItem('cards', '{}')).toThrow('disk full');
});

test('removes a key', () => {
  storage.removeItem('cards');
  expect(mockInstance.remove).toHaveBeenCalledWith('cards');
});

test('lists the keys', () => {
  mockInstance.getAllKeys.mockReturnValueOnce(['cards']);
  expect(storage.getAllKeys()).toEqual(['cards']);
});

test('releases the disk space when cleared', () => {
  storage.clear();
  expect(mockInstance.clearAll).toHaveBeenCalledTimes(1);
  expect(mockInstance.trim).toHaveBeenCalledTimes(1);
});
