import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createFakeServices, type FakeServices } from '../../../dev/fakes/createFakeServices';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { openFocus, sendTickAfter, startFocusTimer } from '../../../dev/testing/focusSteps';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
  setForeground,
  suspendApp,
} from '../../../dev/testing/renderApp';
import { App } from '../../App';
import { MINUTE_MS } from '../../domain/time';
import { selectFocusSessions } from '../../store/records/recordSelectors';

const oneMinuteSetup = {
  settings: { pomodoro: { focusMin: 1, shortBreakMin: 5, longBreakMin: 15, roundsToLong: 1 } },
};

async function readSessions(services: FakeServices) {
  return selectFocusSessions(await readStoredState(services));
}

function getTimer() {
  return screen.getByRole('timer');
}

async function setFocusMinutes(minuteCount: number) {
  await pressButton('计时设置');
  fireEvent(screen.getByLabelText('专注时长'), 'valueChange', minuteCount);
  await pressButton('收起');
  await advanceTime(1000);
}

beforeEach(startFakeTime);

test('acceptance 8: one minute with rain in the background notifies and counts in Stats', async () => {
  const services = await openFocus();
  await setFocusMinutes(1);
  await pressControl('radio', '雨声');
  await pressButton('开始专注');

  await setForeground(services, false);
  await sendTickAfter(services, MINUTE_MS);

  expect(services.notifications.getDelivered()).toMatchObject([{ title: '专注结束' }]);
  expect(await readSessions(services)).toMatchObject([{ actualMin: 1, noise: 'rain' }]);

  await setForeground(services, true);
  await pressTab('统计');
  await pressTab('日');

  expect(screen.getByLabelText('专注 1 分钟')).toBeOnTheScreen();
});

describe('countdown', () => {
  test('counts down after the start', async () => {
    await startFocusTimer();

    await advanceTime(3000);

    expect(getTimer()).toHaveAccessibleName('专注中，24:57，第 1 / 4 轮');
  });

  test('includes the time spent in the background', async () => {
    const services = await startFocusTimer();

    await suspendApp(services, 10 * MINUTE_MS);
    await advanceTime(1000);

    expect(getTimer()).toHaveAccessibleName('专注中，14:59，第 1 / 4 轮');
  });

  test('continues after a kill', async () => {
    const services = await startFocusTimer();

    await restartApp(services, 10 * MINUTE_MS);
    await pressTab('专注');

    expect(getTimer()).toHaveAccessibleName('专注中，15:00，第 1 / 4 轮');
  });

  test('resumes from the time of the pause', async () => {
    const services = await startFocusTimer();
    await advanceTime(3000);
    await pressButton('暂停');

    await suspendApp(services, 60 * MINUTE_MS);
    await pressButton('继续');

    expect(getTimer()).toHaveAccessibleName('专注中，24:57，第 1 / 4 轮');
  });

  test.each([
    [27, '短休息，03:00，已完成 1 / 4 轮'],
    [60, '休息结束，25:00，第 2 / 4 轮'],
  ])('after %i minutes in the background it shows %s', async (minuteCount, expected) => {
    const services = await startFocusTimer();

    await suspendApp(services, minuteCount * MINUTE_MS);

    expect(getTimer()).toHaveAccessibleName(expected);
  });

  test('starts the long break after the last round', async () => {
    await startFocusTimer(oneMinuteSetup);

    await advanceTime(MINUTE_MS);

    expect(getTimer()).toHaveAccessibleName('长休息，15:00，已完成 1 / 1 轮');
  });

  test('starts round 2 after a skipped break', async () => {
    const services = await startFocusTimer();
    await suspendApp(services, 25 * MINUTE_MS);

    await pressButton('跳过休息');
    await pressButton('开始下一轮');

    expect(getTimer()).toHaveAccessibleName('专注中，25:00，第 2 / 4 轮');
  });

  test('keeps the running length when the settings change', async () => {
    await startFocusTimer();

    await setFocusMinutes(50);

    expect(screen.getByText('24:59', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a tick renders nothing while another tab is open', async () => {
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={createFakeServices()} />
      </Profiler>,
    );
    await advanceTime(0);
    await pressTab('专注');
    await pressButton('开始专注');
    await pressTab('首页');
    await advanceTime(1000);
    onRender.mockClear();

    await advanceTime(30_000);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a tick writes nothing to storage', async () => {
    const services = await startFocusTimer();
    const setItem = jest.spyOn(services.progressStorage, 'setItem');

    await advanceTime(30_000);

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('logging', () => {
  test('a session that ends on another tab is logged', async () => {
    const services = await startFocusTimer(oneMinuteSetup);
    await pressTab('首页');

    await advanceTime(MINUTE_MS);

    expect(await readSessions(services)).toMatchObject([
      {
        startedAt: '2027-01-08T01:00:00.000Z',
        plannedMin: 1,
        actualMin: 1,
        completed: true,
        syncStatus: 'pending',
      },
    ]);
  });

  test('a session that ends while the app is killed is logged once', async () => {
    const services = await startFocusTimer();

    await restartApp(services, 600 * MINUTE_MS);
    await restartApp(services);

    expect(await readSessions(services)).toMatchObject([{ actualMin: 25, completed: true }]);
  });

  test('a kill between the writes of the session and of the timer logs it once', async () => {
    const services = await startFocusTimer();
    const runningTimerJson = services.progressStorage.getItem('focus') ?? '';
    await suspendApp(services, 25 * MINUTE_MS);

    services.progressStorage.setItem('focus', runningTimerJson);
    await restartApp(services);

    expect(await readSessions(services)).toHaveLength(1);
  });

  test('a session stopped early is logged with its whole minutes', async () => {
    const services = await startFocusTimer();
    await suspendApp(services, 10.9 * MINUTE_MS);

    await pressButton('结束');
    await pressButton('结束专注');

    expect(await readSessions(services)).toMatchObject([{ actualMin: 10, completed: false }]);
  });

  test('a session stopped under a minute is not logged', async () => {
    const services = await startFocusTimer();
    await advanceTime(59_000);

    await pressButton('结束');

    expect(screen.getByText('不足 1 分钟，这次不计入统计')).toBeOnTheScreen();
    expect(await readSessions(services)).toEqual([]);
  });

  test('stopping during the break adds no second session', async () => {
    const services = await startFocusTimer();
    await suspendApp(services, 27 * MINUTE_MS);

    await pressButton('结束');

    expect(screen.getByText('今天已专注 25 分钟')).toBeOnTheScreen();
  });

  test("yesterday's session is not in today's total", async () => {
    const services = await startFocusTimer();

    await suspendApp(services, 24 * 60 * MINUTE_MS);

    expect(screen.getByText('今天还没有专注记录')).toBeOnTheScreen();
  });
});

describe('keep-awake', () => {
  test('the display stays on while the countdown is visible', async () => {
    const services = await startFocusTimer();

    expect([...services.keepAwake.activeTags]).toEqual(['focus-timer']);
  });

  test.each([
    ['button', '暂停'],
    ['tab', '首页'],
  ])('the %s %s releases the display', async (role, name) => {
    const services = await startFocusTimer();

    await pressControl(role, name);

    expect([...services.keepAwake.activeTags]).toEqual([]);
  });
});

test.each([
  ['增加专注时长', { focusMin: 26 }],
  ['减少短休息时长', { shortBreakMin: 4 }],
  ['增加长休息时长', { longBreakMin: 16 }],
  ['减少长休息间隔', { roundsToLong: 3 }],
])('%s stores %j', async (buttonName, expected) => {
  const services = await openFocus();
  await pressButton('计时设置');

  await pressButton(buttonName);

  expect((await readStoredState(services)).settings.pomodoro).toMatchObject(expected);
});
