import { screen } from '@testing-library/react-native';

import { completeSignIn } from '../../../dev/testing/accountSteps';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  chooseOption,
  expireSession,
  openPaperList,
  requestAccountSwitch,
  startPaper,
  switchAccount,
} from '../../../dev/testing/paperSteps';
import { BUY_LABEL } from '../../../dev/testing/premiumSteps';
import { advanceTime, pressAndWait, waitForDelivery } from '../../../dev/testing/renderApp';

beforeEach(startFakeTime);

test('expiry of the membership locks the running paper', async () => {
  await startPaper({ expiresAt: '2027-01-08T01:00:02.000Z' });
  await chooseOption('い');

  await advanceTime(2000);

  expect(screen.getByText('这是会员试卷')).toBeOnTheScreen();
});

test('expiry of the membership keeps the draft', async () => {
  const services = await startPaper({ expiresAt: '2027-01-08T01:00:02.000Z' });
  await chooseOption('い');

  await advanceTime(2000);

  expect((await readStoredState(services)).papers.drafts).toMatchObject([{ answers: { q1: 1 } }]);
});

test('renewing the membership returns to the running paper', async () => {
  await startPaper({ expiresAt: '2027-01-08T01:00:02.000Z' });
  await chooseOption('い');
  await advanceTime(2000);

  await pressAndWait('开通会员');
  await pressAndWait(BUY_LABEL);

  expect(screen.getByRole('radio', { name: 'い' })).toBeChecked();
});

test('a paper locks when the server rejects a membership that the device considers active', async () => {
  const { clock } = await openPaperList({ expiresAt: '2027-01-08T01:01:00.000Z' });
  await waitForDelivery();
  // The store's clock keeps the earlier time until its next tick.
  clock.setOffsetMs(60_000);

  await pressAndWait(/测试卷/);

  expect(screen.getByText('这是会员试卷')).toBeOnTheScreen();
});

test('after the tokens expire, signing in again returns to the running paper', async () => {
  const services = await startPaper();
  await chooseOption('い');
  await expireSession(services);

  await pressAndWait('重新登录');
  await completeSignIn(services);
  await waitForDelivery();

  expect(screen.getByRole('radio', { name: 'い' })).toBeChecked();
});

test('a change of account warns that it erases the draft', async () => {
  const services = await startPaper();

  await requestAccountSwitch(services);

  expect(screen.getByText('还有试卷没有交卷')).toBeOnTheScreen();
});

test('the session closes when a change of account erases its draft', async () => {
  const services = await startPaper();

  await switchAccount(services);

  expect(screen.getByRole('button', { name: '开始作答' })).toBeOnTheScreen();
});
