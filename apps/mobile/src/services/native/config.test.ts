import Config from 'react-native-config';

import { assertHttpsApiUrl, getApiUrl } from './config';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';
  expect(getApiUrl()).toBe('https://api.example.com');
});

test.each(['https://api.example.com', 'https://example.com:8443/api/'])('accepts %s', (apiUrl) => {
  Config.API_URL = apiUrl;
  expect(assertHttpsApiUrl).not.toThrow();
});

test.each([undefined, '', 'http://api.example.com', 'https://', 'https://example.com # comment'])(
  'rejects API_URL %j',
  (apiUrl) => {
    Config.API_URL = apiUrl;
    expect(assertHttpsApiUrl).toThrow('API_URL must be an https:// URL in a release build');
  },
);
