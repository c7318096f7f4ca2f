import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { buildWord, buildWords } from '../../../dev/testing/builders';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  buildPracticeSetup,
  listVisibleHeadwords,
  openHubEntry,
} from '../../../dev/testing/practiceSteps';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  pressTab,
  restartApp,
  suspendApp,
} from '../../../dev/testing/renderApp';
import { selectChallengeScores, selectStudyLogs } from '../../store/records/recordSelectors';
import { createRecordId } from '../../store/records/recordThunks';

function openChallenge(earlierScores: number[] = []) {
  const at = '2027-01-07T01:00:00.000Z';
  const challengeScores = earlierScores.map((score) => ({
    id: createRecordId(),
    score,
    at,
    updatedAt: at,
  }));
  return openHubEntry('限时挑战', { ...buildPracticeSetup(buildWords(8)), challengeScores });
}

async function startChallenge(earlierScores?: number[]) {
  const services = await openChallenge(earlierScores);
  await pressButton('开始挑战');
  return services;
}

function getCorrectOption() {
  return listVisibleHeadwords().join().replace('単語', '释义');
}

/** Each answer takes 1.5 seconds. */
async function answerCorrectly(answerCount: number) {
  for (let answerIndex = 0; answerIndex < answerCount; answerIndex += 1) {
    await pressAfterDelay(getCorrectOption());
    await advanceTime(500);
  }
}

async function answerWrongly() {
  await advanceTime(1000);
  fireEvent.press(
    screen.getAllByRole('button', { name: new RegExp(`^(?!${getCorrectOption()})释义`) })[0]!,
  );
}

async function readScores(services: FakeServices) {
  const scores = selectChallengeScores(await readStoredState(services)).map(({ score }) => score);
  return scores.sort((first, second) => first - second);
}

beforeEach(startFakeTime);

test('acceptance 6: 12 correct answers in 60 seconds show and save a new best of 12', async () => {
  const services = await startChallenge([11]);

  await answerCorrectly(12);
  await advanceTime(42_000);

  expect(screen.getByRole('heading', { name: '新纪录 得了 12 分' })).toBeOnTheScreen();
  expect(screen.getByLabelText('最高分 12 分')).toBeOnTheScreen();
  expect(await readScores(services)).toEqual([11, 12]);
});

test('acceptance 6: a lower score is saved and leaves the best score unchanged', async () => {
  const services = await startChallenge([20]);

  await answerCorrectly(2);
  await advanceTime(57_000);

  expect(screen.getByLabelText('最高分 20 分')).toBeOnTheScreen();
  expect(await readScores(services)).toEqual([2, 20]);
});

test('the countdown starts with the round, not on the ready screen', async () => {
  await openChallenge();
  await advanceTime(30_000);

  await pressButton('开始挑战');

  expect(screen.getByText('60 秒')).toBeOnTheScreen();
});

test('a wrong answer marks the correct option', async () => {
  await startChallenge();

  await answerWrongly();

  expect(screen.getByLabelText('释义1，正确')).toBeOnTheScreen();
});

test('a wrong answer scores nothing', async () => {
  await startChallenge();

  await answerWrongly();

  expect(screen.getByText('0 分')).toBeOnTheScreen();
});

test('closing early shows the result with the missed word first', async () => {
  await startChallenge();
  await answerCorrectly(1);
  await answerWrongly();

  await pressButton('关闭');

  expect(listVisibleHeadwords()).toEqual(['単語2', '単語1']);
});

test('a double tap logs one answer', async () => {
  const services = await startChallenge();

  await pressAfterDelay('释义1');
  await pressButton('释义1，正确');

  expect(selectStudyLogs(await readStoredState(services))).toMatchObject([
    { kind: 'challenge', correct: 1, total: 1 },
  ]);
});

test('a tap just after a question appears is ignored', async () => {
  await startChallenge();
  await answerCorrectly(1);

  await pressButton('释义2');

  expect(screen.getByText('1 分')).toBeOnTheScreen();
});

test('the countdown continues in the background', async () => {
  await suspendApp(await startChallenge(), 45_000);
  await advanceTime(250);

  expect(screen.getByText('15 秒')).toBeOnTheScreen();
});

test('a round that expires in the background shows its result', async () => {
  const services = await startChallenge();
  await answerCorrectly(1);

  await suspendApp(services, 3_600_000);
  await advanceTime(250);

  expect(screen.getByRole('heading', { name: /得了 1 分/ })).toBeOnTheScreen();
});

test('a tap after the deadline saves nothing', async () => {
  const services = await startChallenge();
  jest.setSystemTime(Date.now() + 60_000);

  await pressButton('释义1');

  expect(await readScores(services)).toEqual([]);
});

test('a tap as the result appears does not start another round', async () => {
  await suspendApp(await startChallenge(), 60_000);
  await advanceTime(250);

  await pressButton('再来一轮');

  expect(screen.getByRole('heading', { name: /得了 0 分/ })).toBeOnTheScreen();
});

test('each round saves its own score', async () => {
  const services = await startChallenge();
  await answerCorrectly(2);
  await pressButton('关闭');

  await pressAfterDelay('再来一轮');
  await answerCorrectly(1);

  expect(await readScores(services)).toEqual([1, 2]);
});

test('the score survives when the app is killed during the round', async () => {
  const services = await startChallenge();
  await answerCorrectly(2);

  await restartApp(services);
  await pressTab('练习');

  expect(screen.getByText('60 秒 · 最高 2 分')).toBeOnTheScreen();
});

describe('a word whose kanji spell its meaning', () => {
  beforeEach(async () => {
    const fields = {
      kanji: '図書館',
      kana: 'としょかん',
      searchKey: '图书馆',
      meaningZh: '图书馆',
    };
    await openHubEntry('限时挑战', buildPracticeSetup([buildWord(fields), ...buildWords(3)]));
    await pressButton('开始挑战');
  });

  test('hides its kanji in the question', () => {
    expect(screen.getByRole('heading', { name: 'としょかん' })).toBeOnTheScreen();
    expect(screen.queryByText('図書館')).toBeNull();
  });

  test('shows its kanji after the answer', async () => {
    await pressAfterDelay('图书馆');

    expect(screen.getByText('図書館')).toBeOnTheScreen();
  });
});
