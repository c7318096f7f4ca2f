import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCard } from '../../../dev/testing/builders';
import { listSampleWords, startFakeTime } from '../../../dev/testing/device';
import {
  BUY_LABEL,
  countRequests,
  launchSignedIn,
  launchWithMembership,
  setDeviceOnline,
} from '../../../dev/testing/premiumSteps';
import {
  advanceTime,
  pressAndWait,
  pressTab,
  waitForDelivery,
} from '../../../dev/testing/renderApp';
import { EMAIL } from '../../../dev/testing/syncSteps';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createRecordId } from '../../store/records/recordThunks';

const OWN_NICKNAME = '小叶';
const LAST_WEEK = '2027-01-01T00:00:00.000Z';

function pushScore(
  { inMemoryServer }: FakeServices,
  nickname: string,
  score: number,
  at = '2027-01-07T00:00:00.000Z',
) {
  const id = createRecordId();
  inMemoryServer.pushRecords(nickname === OWN_NICKNAME ? EMAIL : `${id}@kotoha.test`, {
    challengeScores: [{ id, score, at, updatedAt: at }],
    settings: { ...DEFAULT_SETTINGS, nickname, updatedAt: at },
  });
}

async function openLeaderboard() {
  await pressTab('练习');
  await pressAndWait(/挑战排行榜/);
}

async function openWithScores(scoresByNickname: Record<string, number>) {
  const services = await launchWithMembership();
  Object.entries(scoresByNickname).forEach(([name, score]) => pushScore(services, name, score));
  await openLeaderboard();
  return services;
}

beforeEach(startFakeTime);

describe('the ranking', () => {
  test('has a podium of three and then a list', async () => {
    await openWithScores({ 春: 40, 夏: 30, 秋: 20, 小叶: 10 });

    expect(screen.getAllByLabelText(/^第 \d 名/).map(({ props }) => props['aria-label'])).toEqual([
      '第 2 名，夏，30 分',
      '第 1 名，春，40 分',
      '第 3 名，秋，20 分',
      '第 4 名，小叶（我），10 分',
    ]);
  });

  test('marks an empty rank of the podium', async () => {
    await openWithScores({ 春: 40, 夏: 30 });

    expect(screen.getByLabelText('第 3 名，虚位以待')).toBeOnTheScreen();
  });

  test("counts last week's score only for all time", async () => {
    pushScore(await launchWithMembership(), '春', 40, LAST_WEEK);
    await openLeaderboard();
    expect(screen.getByText('本周还没有人上榜')).toBeOnTheScreen();

    await pressTab('总榜');
    await waitForDelivery();

    expect(screen.getByLabelText('第 1 名，春，40 分')).toBeOnTheScreen();
  });
});

describe("the learner's own rank", () => {
  test.each([
    [{ 春: 40 }, '还没有名次'],
    [{ 春: 40, 小叶: 41 }, '最高 41 分 · 暂列榜首'],
    [{ 春: 40, 夏: 30, 小叶: 12 }, '最高 12 分 · 再多 19 分就能反超'],
  ])('with the scores %j reads %s', async (scores, expectedText) => {
    await openWithScores(scores);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is shown outside the top 50', async () => {
    const otherScores = Array.from({ length: 52 }, (_, index) => [`对手${index}`, 100 - index]);

    await openWithScores({ ...Object.fromEntries(otherScores), 小叶: 12 });

    expect(screen.getByText('我排第 53 名')).toBeOnTheScreen();
    expect(screen.getByText('最高 12 分 · 再多 40 分就能上榜')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test("show another user's new score", async () => {
    const services = await openWithScores({ 小叶: 12 });

    pushScore(services, '春', 40);
    await advanceTime(1100);

    expect(screen.getByText('我排第 2 名')).toBeOnTheScreen();
  });

  test('send one request for the changes of one second', async () => {
    const services = await openWithScores({});

    ['春', '夏', '秋'].forEach((nickname) => pushScore(services, nickname, 40));
    await advanceTime(5000);

    expect(countRequests(services, '/leaderboard')).toBe(2);
  });

  test('stop when the screen closes', async () => {
    const services = await openWithScores({});
    await pressAndWait('返回');

    pushScore(services, '春', 40);
    await advanceTime(5000);

    expect(countRequests(services, '/leaderboard')).toBe(1);
  });

  test('include a change from while another screen was in front', async () => {
    const services = await openWithScores({ 小叶: 12 });
    await pressAndWait('修改昵称');
    pushScore(services, '春', 40);

    await pressAndWait('返回');

    expect(screen.getByText('我排第 2 名')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('修改昵称 opens the account', async () => {
    await openWithScores({});

    await pressAndWait('修改昵称');

    expect(screen.getByText('昵称')).toBeOnTheScreen();
  });

  test.each([
    [3, '请先学习至少 4 个单词'],
    [4, '开始挑战'],
  ])('去挑战 with %i learned words shows %s', async (wordCount, expectedText) => {
    const words = listSampleWords().slice(0, wordCount);
    const cards = words.map((word) => buildCard(word));
    await launchWithMembership(undefined, { settings: { activeBookId: 'jlpt-n5' }, cards });
    await openLeaderboard();

    await pressAndWait('去挑战');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    const { inMemoryServer } = await launchWithMembership();
    inMemoryServer.setFaults({ latencyMs: 5000 });

    await openLeaderboard();

    expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
  });

  test('a retry loads the ranking after a server error', async () => {
    const { inMemoryServer } = await launchWithMembership();
    inMemoryServer.setFaults({ errorStatus: 500 });
    await openLeaderboard();
    await advanceTime(2000);
    expect(screen.getByText('排行榜加载失败')).toBeOnTheScreen();
    inMemoryServer.setFaults({});

    await pressAndWait('重试');

    expect(screen.getByText('本周还没有人上榜')).toBeOnTheScreen();
  });

  test('offline, it asks for a connection', async () => {
    await setDeviceOnline(await launchWithMembership(), false);

    await openLeaderboard();

    expect(screen.getByText('联网后即可查看排行榜')).toBeOnTheScreen();
  });

  test('loads on reconnect', async () => {
    const services = await launchWithMembership();
    await setDeviceOnline(services, false);
    await openLeaderboard();

    await setDeviceOnline(services, true);

    expect(screen.getByText('本周还没有人上榜')).toBeOnTheScreen();
  });

  test('going offline keeps the loaded ranking and marks it as stale', async () => {
    await setDeviceOnline(await openWithScores({ 春: 40 }), false);

    expect(screen.getByText('名次可能不是最新的')).toBeOnTheScreen();
    expect(screen.getByLabelText('第 1 名，春，40 分')).toBeOnTheScreen();
  });

  test('locks when the membership expires', async () => {
    await launchWithMembership('2027-01-08T01:01:00.000Z');
    await openLeaderboard();

    await advanceTime(60_000);

    expect(screen.getByText('排行榜需要会员')).toBeOnTheScreen();
  });

  test('locks when the server rejects a membership that the device considers active', async () => {
    const { clock } = await launchWithMembership('2027-01-08T01:01:00.000Z');
    // The store's clock keeps the earlier time until its next tick.
    clock.setOffsetMs(60_000);

    await openLeaderboard();

    expect(screen.getByText('排行榜需要会员')).toBeOnTheScreen();
  });

  test('a free learner reaches it through the Paywall', async () => {
    await launchSignedIn();
    await openLeaderboard();

    await pressAndWait(BUY_LABEL);

    expect(screen.getByRole('tab', { name: '本周' })).toBeSelected();
  });
});
