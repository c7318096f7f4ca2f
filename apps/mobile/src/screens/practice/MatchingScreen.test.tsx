import { screen } from '@testing-library/react-native';

import { buildWords } from '../../../dev/testing/builders';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import {
  buildPracticeSetup,
  listVisibleHeadwords,
  openHubEntry,
  openPracticeHub,
  readStoredCard,
} from '../../../dev/testing/practiceSteps';
import {
  advanceTime,
  pressAfterDelay,
  pressButton,
  pressTab,
  spyOnBackButton,
} from '../../../dev/testing/renderApp';
import { selectStudyLogs } from '../../store/records/recordSelectors';

const sixWordSetup = buildPracticeSetup(buildWords(6));

async function pairCards(wordNumber: number, meaningNumber = wordNumber) {
  await pressButton(new RegExp(`^単語${wordNumber}(，错误)?$`));
  await pressButton(`释义${meaningNumber}`);
}

async function completeGrid() {
  for (const wordNumber of [1, 2, 3, 4, 5, 6]) {
    await pairCards(wordNumber);
    await advanceTime(1000);
  }
}

beforeEach(startFakeTime);
afterEach(() => jest.restoreAllMocks());

test('a correct pair moves its card up one stage', async () => {
  const services = await openHubEntry('配对', sixWordSetup);

  await pairCards(1);

  expect(await readStoredCard(services, '単語1')).toMatchObject({
    stage: 2,
    dueAt: '2027-01-08T13:00:00.000Z',
  });
});

test('a pair can start with the meaning', async () => {
  await openHubEntry('配对', sixWordSetup);

  await pressButton('释义2');
  await pressButton('単語2');

  expect(screen.getByRole('button', { name: '単語2，正确' })).toBeDisabled();
});

test('a second tap on a card clears the selection', async () => {
  await openHubEntry('配对', sixWordSetup);
  await pressButton('単語1');
  expect(screen.getByRole('button', { name: '単語1' })).toBeSelected();

  await pressButton('単語1');

  expect(screen.getByRole('button', { name: '単語1' })).not.toBeSelected();
});

test('a wrong pair is marked for 600 ms', async () => {
  await openHubEntry('配对', sixWordSetup);

  await pairCards(1, 2);
  expect(screen.getAllByLabelText(/^(単語1|释义2)，错误$/)).toHaveLength(2);

  await advanceTime(600);
  expect(screen.queryByLabelText(/错误/)).toBeNull();
});

test('a word that fails twice and then matches has one wrong result', async () => {
  const services = await openHubEntry('配对', sixWordSetup);

  await pairCards(1, 2);
  await pairCards(1, 3);
  await pairCards(1);

  expect(await readStoredCard(services, '単語1')).toMatchObject({
    stage: 0,
    correctCount: 1,
    wrongCount: 1,
    inWrongList: true,
  });
});

test('a wrong pair that starts from a meaning counts against the word of that meaning', async () => {
  const services = await openHubEntry('配对', sixWordSetup);

  await pressButton('释义2');
  await pressButton('単語1');

  expect(await readStoredCard(services, '単語2')).toMatchObject({ wrongCount: 1 });
});

test('a wrong answer on a mastered card gives stage 6 in review', async () => {
  const services = await openHubEntry(
    '配对',
    buildPracticeSetup(buildWords(6), [{ stage: 8, state: 'mastered' }]),
  );

  await pairCards(1, 2);

  expect(await readStoredCard(services, '単語1')).toMatchObject({ stage: 6, state: 'review' });
});

test('a grid writes one match log', async () => {
  const services = await openHubEntry('配对', sixWordSetup);

  await pairCards(1, 2);
  await completeGrid();

  expect(selectStudyLogs(await readStoredState(services))).toMatchObject([
    { kind: 'match', correct: 5, total: 6, durationSeconds: 5 },
  ]);
});

test('the result lists the missed word first', async () => {
  await openHubEntry('配对', sixWordSetup);
  await pairCards(1);
  await pairCards(4, 2);

  await pressButton('关闭');

  expect(listVisibleHeadwords()).toEqual(['単語4', '単語1']);
});

test('the next round repeats no word, even one that is due again', async () => {
  const notDue = Array(6).fill({ dueAt: '2027-02-01T00:00:00.000Z' });
  await openHubEntry('配对', buildPracticeSetup(buildWords(12), [...Array(6), ...notDue]));
  await pairCards(1, 2);
  await completeGrid();
  await advanceTime(6 * 60_000);

  await pressButton('再来一轮');

  expect(listVisibleHeadwords().sort()).toEqual([
    '単語10',
    '単語11',
    '単語12',
    '単語7',
    '単語8',
    '単語9',
  ]);
});

test('after the last due word, the result offers no further round', async () => {
  await openPracticeHub(sixWordSetup);
  await pressTab('待复习 6');
  await pressButton(/^配对/);

  await completeGrid();

  expect(screen.getByText('6 题全部答对')).toBeOnTheScreen();
  expect(screen.queryByText('再来一轮')).toBeNull();
});

test("Android's back button shows the result of what was answered", async () => {
  const pressBackButton = spyOnBackButton();
  await openHubEntry('配对', sixWordSetup);
  await pairCards(1);

  await pressBackButton();

  expect(screen.getByLabelText('答对 1 题')).toBeOnTheScreen();
});

test('closing before any answer returns to the hub', async () => {
  await openHubEntry('配对', sixWordSetup);

  await pressButton('关闭');

  expect(screen.getByRole('tab', { name: '待复习 6' })).toBeOnTheScreen();
});

test('完成 returns to a hub with current counts', async () => {
  await openHubEntry('配对', sixWordSetup);
  await completeGrid();

  await pressAfterDelay('完成');

  expect(screen.getByRole('tab', { name: '待复习 0' })).toBeOnTheScreen();
});
