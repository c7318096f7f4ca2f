import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { Faults } from '../../../dev/server/faults';
import {
  completeSignIn,
  openSignedInSettings,
  openSignIn,
} from '../../../dev/testing/accountSteps';
import { buildCard, buildCustomWord } from '../../../dev/testing/builders';
import {
  type DeviceSetup,
  getSampleWord,
  readStoredState,
  startFakeTime,
} from '../../../dev/testing/device';
import { advanceTime, launchApp, pressButton } from '../../../dev/testing/renderApp';
import { gradeCard } from '../../../dev/testing/studySteps';
import { createSignedInDevice } from '../../../dev/testing/syncSteps';
import { MINUTE_MS } from '../../domain/time';
import { selectCards, selectStudyLogs } from '../../store/records/recordSelectors';

async function openSyncStatus(setup?: DeviceSetup) {
  const services = await openSignedInSettings(setup);
  await pressButton('同步');
  return services;
}

async function openSettingsWithPendingCard(faults: Faults) {
  const { services } = await createSignedInDevice({ cards: [buildCard(getSampleWord('猫'))] });
  services.inMemoryServer.setFaults(faults);
  await launchApp(services);
  await pressButton('设置');
  return services;
}

beforeEach(startFakeTime);

test('acceptance 10: five cards studied offline appear on a second device', async () => {
  const { services } = await createSignedInDevice({ settings: { activeBookId: 'jlpt-n5' } });
  services.network.setOnline(false);
  await launchApp(services);
  await pressButton(/开始学习/);
  for (let cardIndex = 0; cardIndex < 5; cardIndex += 1) {
    await gradeCard('认识');
  }

  act(() => services.network.setOnline(true));
  await advanceTime(0);
  screen.unmount();
  const secondServices = createFakeServices({ inMemoryServer: services.inMemoryServer });
  await completeSignIn(await openSignIn(secondServices));

  const secondState = await readStoredState(secondServices);
  expect(selectCards(secondState)).toHaveLength(5);
  expect(selectStudyLogs(secondState)).toMatchObject([{ newCount: 5 }]);
});

test('a finished sync shows its time', async () => {
  await openSyncStatus();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('已同步')).toBeOnTheScreen();
  expect(screen.getByText('今天 09:00')).toBeOnTheScreen();
});

test('Sync now shows the running sync', async () => {
  const services = await openSyncStatus();
  services.inMemoryServer.setFaults({ latencyMs: 1000 });

  await pressButton('立即同步');

  expect(screen.getByText('正在同步')).toBeOnTheScreen();
});

test('going offline shows that the sync waits for a connection', async () => {
  const services = await openSyncStatus();

  act(() => services.network.setOnline(false));

  expect(screen.getByText('等待联网')).toBeOnTheScreen();
});

test('a failed sync shows its cause and the pending count', async () => {
  await openSettingsWithPendingCard({ errorStatus: 500 });

  await pressButton('同步失败');

  expect(screen.getByText('服务器出了点问题，请稍后重试')).toBeOnTheScreen();
  expect(screen.getByText('1 项')).toBeOnTheScreen();
});

test('a retry after a failure uploads the pending changes', async () => {
  const services = await openSettingsWithPendingCard({ errorStatus: 500 });
  await pressButton('同步失败');
  services.inMemoryServer.setFaults({});

  await pressButton('重试');

  expect(screen.getByText('0 项')).toBeOnTheScreen();
});

test('protocol 4: a rejected custom word is listed and opens its form', async () => {
  await openSyncStatus({ customWords: [buildCustomWord({ kana: 'sakura' })] });
  expect(screen.getByText('1 项未能上传')).toBeOnTheScreen();

  await pressButton('sakura');

  expect(screen.getByDisplayValue('樱花')).toBeOnTheScreen();
});

test('Settings shows an expired session with the changes that wait for it', async () => {
  await openSettingsWithPendingCard({ errorStatus: 401 });

  expect(screen.getByRole('button', { name: '登录已过期' })).toHaveTextContent(/1 项更改待上传/);
});
