import { screen } from '@testing-library/react-native';

import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/billing';
import { completeSignIn } from '../../../dev/testing/accountSteps';
import { startFakeTime } from '../../../dev/testing/device';
import { launchSignedIn, launchWithMembership } from '../../../dev/testing/premiumSteps';
import {
  pressAndWait,
  renderApp,
  restartApp,
  waitForDelivery,
} from '../../../dev/testing/renderApp';
import { DAY_MS } from '../../domain/time';

async function restoreFromSettings() {
  await pressAndWait('设置');
  await pressAndWait('恢复购买');
}

beforeEach(startFakeTime);

test('a free learner opens the Paywall', async () => {
  await renderApp();
  await pressAndWait('设置');

  await pressAndWait(/言叶会员/);

  expect(screen.getByText('开通言叶会员')).toBeOnTheScreen();
});

test.each([
  ['2027-03-31T16:00:00.000Z', '有效期至 2027 年 4 月 1 日'],
  ['2027-01-02T01:00:00.000Z', '已于 2027 年 1 月 2 日到期'],
])('a membership until %s shows %s', async (expiresAt, expectedText) => {
  await launchWithMembership(expiresAt);

  await pressAndWait('设置');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a member sees the membership instead of the plans', async () => {
  await launchWithMembership();
  await pressAndWait('设置');

  await pressAndWait(/言叶会员/);

  expect(screen.getByText('你已是言叶会员')).toBeOnTheScreen();
  expect(screen.queryByText('年度会员')).toBeNull();
});

test('Restore activates the membership', async () => {
  const { billing } = await launchSignedIn();
  await billing.purchase(YEARLY_PRODUCT_ID);

  await restoreFromSettings();

  expect(screen.getByText('会员已生效')).toBeOnTheScreen();
  expect(screen.getByText('有效期至 2028 年 1 月 8 日')).toBeOnTheScreen();
});

test('Restore reports that the store has no purchase', async () => {
  await launchSignedIn();

  await restoreFromSettings();

  expect(screen.getByText('没有可恢复的购买')).toBeOnTheScreen();
});

test('Restore reports a subscription that has ended', async () => {
  const { billing, clock } = await launchSignedIn();
  clock.setOffsetMs(-400 * DAY_MS);
  await billing.purchase(YEARLY_PRODUCT_ID);
  clock.setOffsetMs(0);

  await restoreFromSettings();

  expect(screen.getByText('之前的订阅已到期')).toBeOnTheScreen();
});

test('Restore reports a store failure', async () => {
  const { billing } = await launchSignedIn();
  jest.spyOn(billing, 'restore').mockRejectedValue(new Error('Store request timed out'));

  await restoreFromSettings();

  expect(screen.getByText('没能恢复购买')).toBeOnTheScreen();
});

test('Restore reports a purchase that belongs to another account', async () => {
  const buyerServices = await launchSignedIn();
  const { billing, inMemoryServer } = buyerServices;
  await billing.purchase(YEARLY_PRODUCT_ID);
  await restartApp(buyerServices);
  screen.unmount();
  const services = await renderApp({ services: { billing, inMemoryServer } });

  await restoreFromSettings();
  await completeSignIn(services, 'other@kotoha.test');
  await waitForDelivery();

  expect(screen.getByText('这笔购买已绑定其他账号')).toBeOnTheScreen();
});
