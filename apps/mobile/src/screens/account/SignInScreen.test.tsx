import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  completeSignIn,
  openSignIn,
  submitCode,
  submitEmail,
} from '../../../dev/testing/accountSteps';
import { buildCard } from '../../../dev/testing/builders';
import { getSampleWord, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { advanceTime, pressAndWait, pressButton, typeText } from '../../../dev/testing/renderApp';
import { answerWord, createSyncedDevices, EMAIL } from '../../../dev/testing/syncSteps';
import { MINUTE_MS } from '../../domain/time';
import { selectUser } from '../../store/account/accountSlice';
import { deleteAccount, signOut } from '../../store/account/accountThunks';
import { selectCards } from '../../store/records/recordSelectors';

async function openCodeStep() {
  const services = await openSignIn(createFakeServices());
  await submitEmail();
  return { services, code: services.inMemoryServer.getLoginCode(EMAIL) };
}

function getAccountRow(email = EMAIL) {
  return screen.getByRole('button', { name: email });
}

beforeEach(startFakeTime);

test('the sixth digit signs in and returns to the previous screen', async () => {
  const { code } = await openCodeStep();

  await submitCode(code);

  expect(getAccountRow()).toBeOnTheScreen();
});

test.each([
  [' ', '请输入邮箱地址'],
  ['learner@kotoha', '邮箱格式不正确，请检查'],
])('the email %j shows %s', async (email, expectedMessage) => {
  await openSignIn(createFakeServices());

  await submitEmail(email);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a code request that takes 10 seconds shows the timeout', async () => {
  const services = await openSignIn(createFakeServices());
  services.inMemoryServer.setFaults({ latencyMs: 10_000 });

  await submitEmail();
  await advanceTime(10_000);

  expect(screen.getByText('连接超时，请稍后重试')).toBeOnTheScreen();
});

test('a throttled request shows the remaining time', async () => {
  await openCodeStep();
  await pressButton('更换邮箱');
  await advanceTime(15_000);

  await pressAndWait('获取验证码');

  expect(screen.getByText('操作太频繁，请 45 秒后再试')).toBeOnTheScreen();
});

test('the code from an earlier request can be entered after a throttled one', async () => {
  const { code } = await openCodeStep();
  await pressButton('更换邮箱');
  await pressAndWait('获取验证码');

  await pressButton('输入已收到的验证码');
  await submitCode(code);

  expect(getAccountRow()).toBeOnTheScreen();
});

test('the code input asks for one-time-code autofill', async () => {
  await openCodeStep();

  expect(screen.getByLabelText('验证码')).toHaveProp('autoComplete', 'one-time-code');
});

test('a pasted message that contains the code signs in', async () => {
  const { code } = await openCodeStep();

  await submitCode(`验证码：${code}，10 分钟内有效`);

  expect(getAccountRow()).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await openCodeStep();

  await submitCode('000000');

  expect(screen.getByText('验证码不正确，请重新输入')).toBeOnTheScreen();
});

test('a wrong code clears the input', async () => {
  await openCodeStep();

  await submitCode('000000');

  expect(screen.getByLabelText('验证码')).toHaveDisplayValue('');
});

test('a code that is 10 minutes old shows that it has expired', async () => {
  const { code } = await openCodeStep();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);

  await submitCode(code);

  expect(screen.getByText('验证码已失效，请重新获取')).toBeOnTheScreen();
});

test('after a network failure one tap retries the same code', async () => {
  const { services, code } = await openCodeStep();
  services.inMemoryServer.setOnline(false);
  await submitCode(code);
  services.inMemoryServer.setOnline(true);

  await pressAndWait('登录');

  expect(getAccountRow()).toBeOnTheScreen();
});

test('resending is disabled during the countdown', async () => {
  await openCodeStep();

  await advanceTime(59_500);

  expect(screen.getByRole('button', { name: '1 秒后可重发' })).toBeDisabled();
});

test('resending after the countdown mails a new code and restarts the countdown', async () => {
  const { services, code } = await openCodeStep();
  await advanceTime(60_500);

  await pressAndWait('重新发送');

  expect(services.inMemoryServer.getLoginCode(EMAIL)).not.toBe(code);
  expect(screen.getByText('60 秒后可重发')).toBeOnTheScreen();
});

test('a slow resend does not interrupt the entry of another email', async () => {
  const { services } = await openCodeStep();
  await advanceTime(60_500);
  services.inMemoryServer.setFaults({ latencyMs: 3000 });
  await pressAndWait('重新发送');
  await pressButton('更换邮箱');
  await typeText('邮箱', 'other@kotoha.test');

  await advanceTime(4000);

  expect(screen.getByLabelText('邮箱')).toHaveDisplayValue('other@kotoha.test');
});

test('a keychain failure is shown and leaves the app signed out', async () => {
  const { services, code } = await openCodeStep();
  jest.spyOn(services.tokenStorage, 'saveTokens').mockRejectedValue(new Error('locked'));

  await submitCode(code);

  expect(screen.getByText('无法在本机保存登录信息，请重试')).toBeOnTheScreen();
  expect(selectUser(await readStoredState(services))).toBeNull();
});

describe('protocol 12: signing in to a different account', () => {
  const OTHER_EMAIL = 'other@kotoha.test';
  const cat = getSampleWord('猫');

  async function createSignedOutDevice() {
    const [device] = await createSyncedDevices({ cards: [buildCard(cat)] });
    device.store.dispatch(signOut());
    return device;
  }

  test('names the unsynced changes that would be erased', async () => {
    const device = await createSignedOutDevice();
    answerWord(device, cat, 'know');

    await completeSignIn(await openSignIn(device.services), OTHER_EMAIL);

    expect(screen.getByText('2 项更改还没有同步')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(单词进度|学习记录)$/)).toHaveLength(2);
  });

  test('keeps the records when it is cancelled', async () => {
    const { services } = await createSignedOutDevice();
    await completeSignIn(await openSignIn(services), OTHER_EMAIL);

    await pressButton('取消');

    expect(selectCards(await readStoredState(services))).toHaveLength(1);
    expect(services.tokenStorage.tokens).toBeNull();
  });

  test('erases the records when it is confirmed', async () => {
    const { services } = await createSignedOutDevice();
    await completeSignIn(await openSignIn(services), OTHER_EMAIL);

    await pressAndWait('清除并登录');

    expect(getAccountRow(OTHER_EMAIL)).toBeOnTheScreen();
    expect(selectCards(await readStoredState(services))).toEqual([]);
  });

  test('warns that no copy remains when the earlier account was deleted', async () => {
    const [device, otherDevice] = await createSyncedDevices();
    device.store.dispatch(signOut());
    await otherDevice.store.dispatch(deleteAccount());

    await completeSignIn(await openSignIn(device.services));

    expect(screen.getByText('原账号已删除')).toBeOnTheScreen();
  });
});
