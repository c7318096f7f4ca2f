import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildCard } from '../../../dev/testing/builders';
import { getSampleWord, startFakeTime } from '../../../dev/testing/device';
import { launchApp, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { gradeCard, startStudy } from '../../../dev/testing/studySteps';

function launchWithInvalidStorage() {
  const services = createFakeServices();
  services.progressStorage.setItem('cards/0', '[{');
  return launchApp(services);
}

async function triggerRenderError() {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await startStudy({ cards: [buildCard(getSampleWord('猫'), { stage: 99 })] });
  await pressButton('显示答案');
  return services;
}

beforeEach(startFakeTime);
afterEach(() => jest.restoreAllMocks());

test('the splash screen hides after rehydration', async () => {
  const { splashScreen } = await renderApp();

  expect(splashScreen.isVisible).toBe(false);
});

test('invalid stored JSON shows the error screen', async () => {
  await launchWithInvalidStorage();

  expect(screen.getByText('无法读取学习记录')).toBeOnTheScreen();
});

test('the error screen exports the stored values unchanged', async () => {
  const { fileSharing } = await launchWithInvalidStorage();

  await pressButton('导出备份');

  expect(fileSharing.sharedFiles).toMatchObject([{ content: '{"cards/0":"[{"}' }]);
});

test('a failed export of the stored values is shown', async () => {
  const { fileSharing } = await launchWithInvalidStorage();
  jest.spyOn(fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('导出备份');

  expect(screen.getByText('导出失败，请重试')).toBeOnTheScreen();
});

test('a retry opens the app once the storage is readable', async () => {
  const { progressStorage } = await launchWithInvalidStorage();
  progressStorage.setItem('cards/0', '[]');

  await pressButton('重试');

  expect(screen.getByText('选择一本词书')).toBeOnTheScreen();
});

test('a failed write is shown to the learner', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { progressStorage } = await startStudy({ settings: { activeBookId: 'jlpt-n5' } });
  progressStorage.writeError = new Error('disk full');

  await gradeCard('认识');

  expect(screen.getByText(/^记录没能存入手机/)).toBeOnTheScreen();
});

test('a render error is reported', async () => {
  const { crashReporter } = await triggerRenderError();

  expect(crashReporter.errors).toEqual([new RangeError('stage must be between 0 and 8, got 99')]);
});

test('the recovery screen returns to Home', async () => {
  await triggerRenderError();

  await pressButton('回到首页');

  expect(screen.getByRole('heading', { name: '言叶' })).toBeOnTheScreen();
});
