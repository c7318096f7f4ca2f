import { createFakeStorage } from '../../../dev/fakes/storage';
import { createTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const library = jest.requireMock('react-native-keychain');
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const TOKENS_JSON = '{"accessToken":"access","refreshToken":"refresh"}';

async function buildSignedInStorage() {
  const storage = createTokenStorage(createFakeStorage());
  await storage.saveTokens(TOKENS);
  return storage;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.getGenericPassword.mockResolvedValue({ password: TOKENS_JSON });
});

test('saves tokens with the iOS accessibility and the Android cipher', async () => {
  await buildSignedInStorage();
  expect(library.setGenericPassword).toHaveBeenCalledWith('tokens', TOKENS_JSON, {
    service: 'com.kotoha.app.tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('loads saved tokens after a restart', async () => {
  const installationStorage = createFakeStorage();
  await createTokenStorage(installationStorage).saveTokens(TOKENS);
  await expect(createTokenStorage(installationStorage).loadTokens()).resolves.toEqual(TOKENS);
});

test('deletes the tokens of an earlier installation', async () => {
  await expect(createTokenStorage(createFakeStorage()).loadTokens()).resolves.toBeNull();
  expect(library.resetGenericPassword).toHaveBeenCalledWith({ service: 'com.kotoha.app.tokens' });
});

test.each([false, { password: 'not JSON' }, { password: '{"accessToken":"access"}' }])(
  'loads no tokens from the keychain entry %j',
  async (entry) => {
    const storage = await buildSignedInStorage();
    library.getGenericPassword.mockResolvedValue(entry);
    await expect(storage.loadTokens()).resolves.toBeNull();
  },
);

test('keeps the tokens when the keychain cannot be read', async () => {
  const storage = await buildSignedInStorage();
  library.getGenericPassword.mockRejectedValueOnce(new Error('locked'));
  await expect(storage.loadTokens()).rejects.toThrow('locked');
  expect(library.resetGenericPassword).not.toHaveBeenCalled();
});

test('clears tokens after a write that is still in progress', async () => {
  const calls: string[] = [];
  library.setGenericPassword.mockImplementation(async () => {
    await new Promise(setImmediate);
    calls.push('write');
  });
  library.resetGenericPassword.mockImplementation(async () => calls.push('clear'));
  const storage = createTokenStorage(createFakeStorage());
  await Promise.all([storage.saveTokens(TOKENS), storage.clearTokens()]);
  expect(calls).toEqual(['write', 'clear']);
});
