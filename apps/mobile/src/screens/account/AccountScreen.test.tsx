import { screen } from '@testing-library/react-native';

import { openSignedInSettings } from '../../../dev/testing/accountSteps';
import { buildCard } from '../../../dev/testing/builders';
import { getSampleWord, readStoredState, startFakeTime } from '../../../dev/testing/device';
import { advanceTime, pressAndWait, pressButton, typeText } from '../../../dev/testing/renderApp';
import { EMAIL } from '../../../dev/testing/syncSteps';
import { refreshTokens } from '../../api/account';
import { createApiClient } from '../../api/client';
import { selectCards } from '../../store/records/recordSelectors';

async function openAccountSheet(rowTitle: string) {
  const services = await openSignedInSettings({
    cards: [buildCard(getSampleWord('猫'))],
    settings: { activeBookId: 'jlpt-n5' },
  });
  await pressButton(EMAIL);
  await pressButton(rowTitle);
  return services;
}

beforeEach(startFakeTime);

test('acceptance 12: deleting the account rejects the old tokens and empties the app', async () => {
  const services = await openAccountSheet('删除账号');
  const { refreshToken } = services.tokenStorage.tokens!;

  await pressAndWait('永久删除');

  expect(screen.getByRole('button', { name: /选择一本词书/ })).toBeOnTheScreen();
  expect(selectCards(await readStoredState(services))).toEqual([]);
  await expect(refreshTokens(createApiClient(services.server), refreshToken)).rejects.toThrow(
    '401',
  );
});

test('a failed deletion is shown and clears nothing', async () => {
  const services = await openAccountSheet('删除账号');
  services.inMemoryServer.setFaults({ errorStatus: 500 });

  await pressAndWait('永久删除');

  expect(screen.getByText('删除没有完成，记录仍在本机')).toBeOnTheScreen();
  expect(selectCards(await readStoredState(services))).toHaveLength(1);
});

test('a failed deletion can be retried', async () => {
  const services = await openAccountSheet('删除账号');
  services.inMemoryServer.setFaults({ errorStatus: 500 });
  await pressAndWait('永久删除');
  services.inMemoryServer.setFaults({});

  await pressAndWait('重试');

  expect(screen.getByText('账号已删除')).toBeOnTheScreen();
});

test('a deletion whose response is lost still returns to the empty Home', async () => {
  const services = await openAccountSheet('删除账号');
  services.inMemoryServer.setFaults({ dropsResponses: true, pathPattern: /account/ });

  await pressAndWait('永久删除');

  expect(screen.getByRole('button', { name: /选择一本词书/ })).toBeOnTheScreen();
});

test('a deletion with an expired session asks for a sign-in and clears nothing', async () => {
  const services = await openAccountSheet('删除账号');
  services.inMemoryServer.setFaults({ errorStatus: 401 });

  await pressAndWait('永久删除');
  await advanceTime(1000);

  expect(screen.getByText('登录已过期')).toBeOnTheScreen();
  expect(selectCards(await readStoredState(services))).toHaveLength(1);
});

test('signing out returns to Settings and keeps the records', async () => {
  const services = await openAccountSheet('退出登录');

  await pressButton('退出');

  expect(screen.getByText('备份并同步学习记录')).toBeOnTheScreen();
  expect(selectCards(await readStoredState(services))).toHaveLength(1);
});

test.each([
  [' 小叶 ', '小叶'],
  ['𠮷'.repeat(20), '𠮷'.repeat(20)],
])('the nickname %j syncs as %j', async (text, expectedNickname) => {
  const services = await openAccountSheet('昵称');

  await typeText('昵称', text);
  await pressButton('保存');
  await advanceTime(2000);

  expect(services.inMemoryServer.getRecords(EMAIL).settings?.nickname).toBe(expectedNickname);
});

test('a nickname of 21 characters is rejected', async () => {
  await openAccountSheet('昵称');

  await typeText('昵称', '叶'.repeat(21));
  await pressButton('保存');

  expect(screen.getByText('昵称最多 20 个字')).toBeOnTheScreen();
});
