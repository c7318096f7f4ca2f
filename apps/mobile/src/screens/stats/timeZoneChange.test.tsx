import { screen } from '@testing-library/react-native';

import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { pressTab, restartApp, suspendApp } from '../../../dev/testing/renderApp';
import { openStats } from '../../../dev/testing/statsSteps';
import { gradeCard, startStudy } from '../../../dev/testing/studySteps';
import { selectCards } from '../../store/records/recordSelectors';

async function answerThenChangeTimeZone(shanghaiTime: string) {
  jest.setSystemTime(Date.parse(`2027-01-08T${shanghaiTime}+08:00`));
  const services = await startStudy({ settings: { activeBookId: 'jlpt-n5' } });
  await gradeCard('认识');
  setTimeZone('Asia/Tokyo');
  await restartApp(services);
  return services;
}

beforeEach(startFakeTime);

// 07:30 is on the previous date in UTC, and 23:30 is on the next date in Tokyo.
test.each(['07:30', '23:30'])('a log of %s in Shanghai keeps its date in Tokyo', async (time) => {
  await answerThenChangeTimeZone(time);

  await pressTab('统计');

  expect(screen.getByLabelText(/，已学习$/)).toHaveAccessibleName('1 月 8 日，已学习');
});

test('a card answered at 07:30 in Shanghai keeps its dueAt in Tokyo', async () => {
  const services = await answerThenChangeTimeZone('07:30');

  const cards = selectCards(await readStoredState(services));

  expect(cards).toMatchObject([{ dueAt: '2027-01-08T00:00:01.000Z' }]);
});

test("at 23:30 in Shanghai, a move to Tokyo advances the running app's date", async () => {
  jest.setSystemTime(Date.parse('2027-01-08T23:30+08:00'));
  const services = await openStats();
  await pressTab('日');

  setTimeZone('Asia/Tokyo');
  await suspendApp(services, 1000);

  expect(screen.getByText('1 月 9 日 今天')).toBeOnTheScreen();
});
