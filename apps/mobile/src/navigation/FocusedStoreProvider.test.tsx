import { Profiler, type ReactNode } from 'react';

import { startFakeTime } from '../../dev/testing/device';
import { advanceTime, pressButton, pressTab, renderApp } from '../../dev/testing/renderApp';
import { gradeCard } from '../../dev/testing/studySteps';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

const renderedScreens = new Set<string>();

/** The real layout, with a Profiler around each screen except the navigator that holds the tabs. */
function mockScreenLayout({ route, children }: { route: { name: string }; children: ReactNode }) {
  return jest.requireActual('./FocusedStoreProvider').renderScreenLayout({
    children: (
      <Profiler id={route.name} onRender={(id) => id !== 'Tabs' && renderedScreens.add(id)}>
        {children}
      </Profiler>
    ),
  });
}

jest.mock('./FocusedStoreProvider', () => ({ renderScreenLayout: mockScreenLayout }));

async function listRenderedScreens(action: () => Promise<void>) {
  await advanceTime(SECOND_MS);
  renderedScreens.clear();
  await action();
  return [...renderedScreens];
}

beforeEach(async () => {
  startFakeTime();
  await renderApp({ settings: { activeBookId: 'jlpt-n5' } });
  // A tab mounts on its first visit.
  for (const tabName of ['词库', '练习', '专注', '统计', '首页']) {
    await pressTab(tabName);
  }
});

test('an answer renders only the study screen', async () => {
  await pressButton(/开始学习/);

  expect(await listRenderedScreens(() => gradeCard('认识'))).toEqual(['Study']);
});

test('two minutes of timer and clock ticks render only the focus tab', async () => {
  await pressTab('专注');
  await pressButton('开始专注');

  expect(await listRenderedScreens(() => advanceTime(2 * MINUTE_MS))).toEqual(['Focus']);
});
