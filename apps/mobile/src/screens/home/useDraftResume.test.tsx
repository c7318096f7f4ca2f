import { screen } from '@testing-library/react-native';

import { NOW_MS } from '../../../dev/testing/builders';
import { readStoredState, startFakeTime } from '../../../dev/testing/device';
import { buildDraft, buildPaper, buildQuestion } from '../../../dev/testing/paperBuilders';
import {
  chooseOption,
  launchAsMember,
  openPaper,
  startNextSection,
  startPaper,
} from '../../../dev/testing/paperSteps';
import { advanceTime, pressButton, restartApp } from '../../../dev/testing/renderApp';
import { buildSubmission } from '../../domain/paperScore';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { selectPaperAttempts, selectStudyLogs } from '../../store/records/recordSelectors';

const paper = buildPaper();
const shortenedPaper = buildPaper({
  sections: [{ name: '综合', timeMin: 1, questions: [buildQuestion(9)] }],
});

beforeEach(startFakeTime);

test('acceptance 11: a paper resumes after a kill with its answers and remaining time', async () => {
  const services = await startPaper();
  await chooseOption('い');
  await pressButton('下一题');
  await chooseOption('う');

  await restartApp(services, 90_000);

  expect(screen.getByLabelText('剩余时间 03:30')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'う' })).toBeChecked();
  await pressButton('上一题');
  expect(screen.getByRole('radio', { name: 'い' })).toBeChecked();
});

test('a draft resumes offline', async () => {
  const services = await startPaper();
  services.inMemoryServer.setOnline(false);

  await restartApp(services);

  expect(screen.getByText('問題1')).toBeOnTheScreen();
});

test('a section that expired while the app was closed leaves the next one unstarted', async () => {
  const services = await startPaper();

  await restartApp(services, DAY_MS);

  expect(screen.getByRole('button', { name: '开始下一科目' })).toBeOnTheScreen();
});

test('a last section that expired while the app was closed opens the result', async () => {
  const services = await startPaper();
  await startNextSection();

  await restartApp(services, DAY_MS);

  expect(screen.getByText('时间到，已自动交卷')).toBeOnTheScreen();
});

test('a submission at launch is dated by its deadline', async () => {
  const services = await startPaper();
  await startNextSection();

  await restartApp(services, DAY_MS);

  const state = await readStoredState(services);
  expect(selectPaperAttempts(state)).toMatchObject([{ submittedAt: '2027-01-08T01:10:01.000Z' }]);
  expect(selectStudyLogs(state)).toMatchObject([{ date: '2027-01-08' }]);
});

test('the most recently changed of two drafts opens', async () => {
  const olderDraft = buildDraft(buildPaper({ id: 'n4-practice-1' }), {}, NOW_MS - MINUTE_MS);

  await launchAsMember({ drafts: [buildDraft(paper), olderDraft] });

  expect(screen.getByText('問題1')).toBeOnTheScreen();
});

test('a draft whose attempt is already stored does not open', async () => {
  const draft = buildDraft(paper, { sectionIndex: 1 });

  await launchAsMember({
    drafts: [draft],
    paperAttempts: [buildSubmission(draft, paper, NOW_MS).attempt],
  });

  expect(screen.getByRole('heading', { name: '言叶' })).toBeOnTheScreen();
});

test('after the membership has expired, the app opens on Home and keeps the draft', async () => {
  const services = await startPaper({ expiresAt: '2027-01-08T01:01:00.000Z' });
  await startNextSection();

  await restartApp(services, DAY_MS);

  expect(screen.getByRole('heading', { name: '言叶' })).toBeOnTheScreen();
  expect((await readStoredState(services)).papers.drafts).toHaveLength(1);
});

test('a new version that arrives during a draft does not replace its paper', async () => {
  const services = await openPaper();
  await pressButton('返回');
  services.inMemoryServer.publishPaper(shortenedPaper);
  services.inMemoryServer.setFaults({ latencyMs: 1000 });
  await pressButton(/测试卷/);
  await pressButton('开始作答');
  await advanceTime(2000);

  await restartApp(services);

  expect(screen.getByText('問題1')).toBeOnTheScreen();
});

test('a draft continues after its paper is unpublished', async () => {
  const services = await startPaper();
  services.inMemoryServer.unpublishContent(paper.id);

  await restartApp(services);

  expect(screen.getByText('問題1')).toBeOnTheScreen();
});

test('a draft without a cached paper continues on a shorter new version', async () => {
  const draft = buildDraft(paper, { sectionIndex: 1, questionIndex: 1 });

  await launchAsMember({ paper: shortenedPaper, drafts: [draft] });

  expect(screen.getByText('問題9')).toBeOnTheScreen();
});

test('a draft whose paper is neither cached nor published can be dismissed', async () => {
  const services = await launchAsMember({ drafts: [buildDraft(buildPaper({ id: 'removed' }))] });

  await pressButton('知道了');

  expect((await readStoredState(services)).papers.drafts).toEqual([]);
});
