import { screen } from '@testing-library/react-native';

import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/billing';
import { pauseVerification } from '../../../dev/server/pauseVerification';
import { startFakeTime } from '../../../dev/testing/device';
import {
  BUY_LABEL,
  openPaywall,
  openPremiumBook,
  UNLOCKED_BOOK_TEXT,
} from '../../../dev/testing/premiumSteps';
import {
  advanceTime,
  launchApp,
  pressAndWait,
  restartApp,
  waitForDelivery,
} from '../../../dev/testing/renderApp';
import { createSignedInDevice, EMAIL } from '../../../dev/testing/syncSteps';

beforeEach(startFakeTime);

describe('verification', () => {
  async function purchaseWithPausedVerifier() {
    const { services } = await createSignedInDevice();
    pauseVerification(services);
    await launchApp(services);
    await openPremiumBook();
    await pressAndWait(BUY_LABEL);
    return services.inMemoryServer;
  }

  test('shows its progress', async () => {
    await purchaseWithPausedVerifier();

    expect(screen.getByRole('button', { name: '正在验证' })).toBeBusy();
  });

  test('ends through the WebSocket before the next poll', async () => {
    const server = await purchaseWithPausedVerifier();

    server.grantPremium(EMAIL);
    await waitForDelivery();

    expect(screen.getByText('会员已生效')).toBeOnTheScreen();
  });

  test('is reported as slow after 30 seconds', async () => {
    await purchaseWithPausedVerifier();

    await advanceTime(30_000);

    expect(screen.getByText('验证比平时慢')).toBeOnTheScreen();
  });

  test('reports a rejected receipt', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase').mockResolvedValue({
      outcome: 'success',
      entitlement: { productId: YEARLY_PRODUCT_ID, expiresAt: '2028-01-08', receipt: 'invalid' },
    });

    await pressAndWait(BUY_LABEL);
    await advanceTime(1000);

    expect(screen.getByText('这笔购买没有通过验证')).toBeOnTheScreen();
  });
});

describe('a paid purchase whose upload failed', () => {
  async function purchaseWithFailedUpload() {
    const services = await openPaywall();
    services.inMemoryServer.setFaults({ errorStatus: 500, pathPattern: /billing/ });
    await pressAndWait(BUY_LABEL);
    services.inMemoryServer.setFaults({});
    return services;
  }

  test('cannot be bought a second time', async () => {
    await purchaseWithFailedUpload();

    expect(screen.getByText('已付款，还差一步验证')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('is uploaded by a retry', async () => {
    await purchaseWithFailedUpload();

    await pressAndWait('重新验证');

    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
  });

  test('is uploaded after a restart, without the store', async () => {
    const services = await purchaseWithFailedUpload();
    services.billing.setOutcome('unavailable');

    await restartApp(services);
    await openPremiumBook();

    expect(screen.getByText(UNLOCKED_BOOK_TEXT)).toBeOnTheScreen();
  });
});
