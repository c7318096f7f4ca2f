import fs from 'node:fs';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildBook, buildWords } from '../../../dev/testing/builders';
import { startFakeTime } from '../../../dev/testing/device';
import { advanceTime, launchApp, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { AppMark } from './AppMark';

function findInFile(relativePath: string, pattern: RegExp) {
  const content = fs.readFileSync(path.join(__dirname, '../../..', relativePath), 'utf8');
  return [...content.matchAll(pattern)].map((match) => match[1]);
}

async function openAbout() {
  await pressButton('设置');
  await pressButton('关于言叶');
}

beforeEach(startFakeTime);

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Kotoha.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('the version is that of %s', async (relativePath, pattern) => {
  await renderApp();

  await openAbout();

  expect(screen.getByText(`版本 ${findInFile(relativePath, pattern)[0]}`)).toBeOnTheScreen();
});

test('the credits come from the catalog', async () => {
  await renderApp({
    books: [buildBook(buildWords(1), { attribution: '例句：Tatoeba（CC BY）。' })],
  });

  await openAbout();

  expect(screen.getByText('Tatoeba（CC BY）')).toBeOnTheScreen();
});

test('the credits need a connection before the first catalog download', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await launchApp(services);

  await openAbout();
  await advanceTime(10_000);

  expect(screen.getByText('联网后即可查看')).toBeOnTheScreen();
});

test('the mark has the paths of the launcher icon', () => {
  render(<AppMark />);

  expect(screen.UNSAFE_getAllByType(Path).map((element) => element.props.d)).toEqual(
    findInFile('assets/leaf.svg', / d="(.+?)"/g),
  );
});
