import { screen } from '@testing-library/react-native';

import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/billing';
import { buildCard } from '../../../dev/testing/builders';
import { listSampleWords, startFakeTime } from '../../../dev/testing/device';
import { expireSession } from '../../../dev/testing/paperSteps';
import {
  BUY_LABEL,
  launchWithMembership,
  openPremiumBook,
  setDeviceOnline,
} from '../../../dev/testing/premiumSteps';
import { advanceTime, pressAndWait, restartApp } from '../../../dev/testing/renderApp';

const LOCKED_NOTICE = '会员已到期';

/** The membership expires in 10 seconds. Three cards of the premium active book are due. */
function launchBeforeExpiry() {
  return launchWithMembership('2027-01-08T01:00:10.000Z', {
    settings: { activeBookId: 'jtest-d-e' },
    cards: listSampleWords('jtest-d-e')
      .slice(0, 3)
      .map((word) => buildCard(word)),
  });
}

beforeEach(startFakeTime);

test('Home explains the locked active book without a restart', async () => {
  await launchBeforeExpiry();
  expect(screen.queryByText(LOCKED_NOTICE)).toBeNull();

  await advanceTime(60_000);

  expect(screen.getByText(LOCKED_NOTICE)).toBeOnTheScreen();
});

test('a member whose session expires is asked to sign in, not to pay', async () => {
  await expireSession(await launchBeforeExpiry());

  expect(screen.getByText('当前词书需要登录')).toBeOnTheScreen();
});

test('an open cached book locks', async () => {
  await launchBeforeExpiry();
  await openPremiumBook();

  await advanceTime(60_000);

  expect(screen.getByText('这是会员词书')).toBeOnTheScreen();
});

test('offline, the stored Entitlement holds until expiresAt', async () => {
  const services = await launchBeforeExpiry();
  await setDeviceOnline(services, false);

  await restartApp(services, 9000);
  expect(screen.queryByText(LOCKED_NOTICE)).toBeNull();
  await advanceTime(1000);

  expect(screen.getByText(LOCKED_NOTICE)).toBeOnTheScreen();
});

test('the cards are kept, and are due again after a new purchase', async () => {
  await launchBeforeExpiry();
  await advanceTime(60_000);
  expect(screen.queryByText(/3 个待复习/)).toBeNull();

  await pressAndWait('续费');
  await pressAndWait(BUY_LABEL);

  expect(screen.getByText(/3 个待复习/)).toBeOnTheScreen();
});

test('a renewal in the store continues the membership while the app stays open', async () => {
  const { billing } = await launchBeforeExpiry();
  await billing.purchase(YEARLY_PRODUCT_ID);

  await advanceTime(61_000);

  expect(screen.getByText(/3 个待复习/)).toBeOnTheScreen();
});
