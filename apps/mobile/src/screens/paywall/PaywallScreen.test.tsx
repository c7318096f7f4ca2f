import { act, fireEvent, screen } from '@testing-library/react-native';

import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/billing';
import { completeSignIn } from '../../../dev/testing/accountSteps';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  BUY_LABEL,
  launchSignedIn,
  launchWithMembership,
  openPaywall,
  openPremiumBook,
  returnToForeground,
  setDeviceOnline,
  UNLOCKED_BOOK_TEXT,
} from '../../../dev/testing/premiumSteps';
import {
  pressAndWait,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  waitForDelivery,
} from '../../../dev/testing/renderApp';
import { EMAIL } from '../../../dev/testing/syncSteps';
import { DAY_MS } from '../../domain/time';

beforeEach(startFakeTime);

describe('plans', () => {
  test("shows the store's plans with the first one selected", async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: '年度会员，每年 ¥98' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '月度会员，每月 ¥12' })).not.toBeChecked();
  });

  test("names the catalog's premium books", async () => {
    await openPaywall();

    expect(screen.getByText('考研 203、J.TEST')).toBeOnTheScreen();
  });

  test('cannot be bought while they load', async () => {
    const { billing } = await renderApp();
    jest.spyOn(billing, 'getPlans').mockReturnValue(new Promise(() => {}));

    await openPremiumBook();

    expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '购买' })).toBeDisabled();
  });

  test('an unavailable store says so', async () => {
    const { billing } = await renderApp();
    billing.setOutcome('unavailable');

    await openPremiumBook();

    expect(screen.getByText('应用商店暂不可用')).toBeOnTheScreen();
  });

  test('a retry loads the plans after a failure', async () => {
    const { billing } = await renderApp();
    jest.spyOn(billing, 'getPlans').mockRejectedValueOnce(new Error('Store request timed out'));
    await openPremiumBook();
    expect(screen.getByText('价格加载失败')).toBeOnTheScreen();

    await pressAndWait('重试');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('a successful purchase', () => {
  test('acceptance 9: a paper opens the Paywall, and buying opens the paper', async () => {
    await launchSignedIn();
    await pressAndWait(/JLPT 试卷/);
    await pressAndWait(/N5 模拟卷/);
    expect(screen.getByText('开通言叶会员')).toBeOnTheScreen();

    await pressAndWait(BUY_LABEL);

    expect(screen.getByRole('button', { name: '开始作答' })).toBeEnabled();
  });

  test('replaces the Paywall with the tapped book', async () => {
    await openPaywall();

    await pressAndWait(BUY_LABEL);
    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
    await pressButton('返回');

    expect(screen.getByRole('tab', { name: 'J.TEST' })).toBeSelected();
  });

  test('returns to the unlocked previous screen without a destination', async () => {
    await launchSignedIn({ settings: { activeBookId: 'jtest-d-e' } });
    await pressAndWait('开通');

    await pressAndWait(BUY_LABEL);

    expect(screen.getByRole('button', { name: /开始学习/ })).toBeOnTheScreen();
  });

  test('is for the selected plan', async () => {
    const services = await openPaywall();

    await pressControl('radio', /月度会员/);
    await pressAndWait('购买 · ¥12 / 月');

    const { premium } = await readStoredState(services);
    expect(premium.entitlement?.productId).toBe('com.kotoha.app.premium.monthly');
  });

  test('from an earlier installation is restored', async () => {
    const { billing } = await openPaywall();
    await billing.purchase(YEARLY_PRODUCT_ID);

    await pressAndWait('恢复购买');

    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
  });
});

describe('in the store', () => {
  test.each([
    ['cancelled', '已取消购买'],
    ['failed', '购买没有完成'],
    ['pending', '等待应用商店确认付款'],
    ['unavailable', '应用商店暂不可用'],
  ] as const)('the outcome %s shows %s', async (outcome, title) => {
    const { billing } = await openPaywall();
    billing.setOutcome(outcome);

    await pressAndWait(BUY_LABEL);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a running purchase disables Buy and Restore', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressAndWait(BUY_LABEL);

    expect(screen.getByRole('button', { name: '正在购买' })).toBeDisabled();
    expect(screen.getByRole('button', { name: '恢复购买' })).toBeDisabled();
  });

  test('a double tap starts one purchase', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');

    const buyButton = screen.getByRole('button', { name: BUY_LABEL });
    await act(async () => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });
    await waitForDelivery();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('an approved pending purchase opens the book on foreground', async () => {
    const services = await openPaywall();
    services.billing.setOutcome('pending');
    await pressAndWait(BUY_LABEL);

    services.billing.completePendingPurchase();
    await returnToForeground(services);

    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
  });

  test('nothing is bought while the server is unreachable', async () => {
    const services = await openPaywall();
    await setDeviceOnline(services, false);

    await pressAndWait(BUY_LABEL);

    expect(screen.getByText('还没有扣款，请检查网络后重试')).toBeOnTheScreen();
    expect(await services.billing.getEntitlement()).toBeNull();
  });
});

test("a member whose clock is past the expiry is asked to check the phone's date", async () => {
  const services = await launchWithMembership('2027-02-08T01:00:00.000Z');
  const clock = { ...services.clock, getNowMs: () => Date.now() + 60 * DAY_MS };
  await restartApp({ ...services, clock });
  await openPremiumBook();

  await pressAndWait(BUY_LABEL);

  expect(screen.getByText('如果仍未解锁，请检查手机的日期')).toBeOnTheScreen();
});

describe('a signed-out learner', () => {
  async function startSignedOutPurchase() {
    const services = await renderApp();
    await openPremiumBook();
    await pressAndWait(BUY_LABEL);
    return services;
  }

  test('signs in, and the purchase continues', async () => {
    const services = await startSignedOutPurchase();

    await completeSignIn(services);
    await waitForDelivery();

    expect(screen.getByText('会员已生效')).toBeOnTheScreen();
  });

  test('is not charged when the account is already a member', async () => {
    const services = await startSignedOutPurchase();
    services.inMemoryServer.grantPremium(EMAIL);

    await completeSignIn(services);
    await waitForDelivery();

    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
    expect(await services.billing.getEntitlement()).toBeNull();
  });

  test('abandons the purchase by closing SignIn', async () => {
    const services = await startSignedOutPurchase();

    await pressAndWait('关闭');
    await pressAndWait(/已经开通过/);
    await completeSignIn(services);
    await waitForDelivery();

    expect(screen.getByText('开通账号：learner@kotoha.test')).toBeOnTheScreen();
    expect(await services.billing.getEntitlement()).toBeNull();
  });
});
