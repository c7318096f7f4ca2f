import { selectIsPremium } from '../../src/store/premium/premiumSlice';
import { createDevice } from '../testing/device';
import { signInAsTestAccount } from './learnerThunks';

test.each([
  ['free', false],
  ['premium', true],
  ['expired', false],
] as const)('signing in as the %s account sets isPremium to %s', async (account, expected) => {
  const { store } = await createDevice();

  await store.dispatch(signInAsTestAccount(account));

  expect(selectIsPremium(store.getState())).toBe(expected);
});
