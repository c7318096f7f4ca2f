import { screen } from '@testing-library/react-native';

import type { Card, Word } from '../../src/api/generated/types.gen';
import { HOUR_MS, toTimestamp } from '../../src/domain/time';
import { selectCards } from '../../src/store/records/recordSelectors';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildBook, buildCard, NOW_MS } from './builders';
import { type DeviceSetup, readStoredState } from './device';
import { pressButton, pressTab, renderApp } from './renderApp';

/** An active book whose `words` are due at stage 1, in order. `cardOverrides` apply by index. */
export function buildPracticeSetup(
  words: Word[],
  cardOverrides: Partial<Card>[] = [],
): DeviceSetup {
  return {
    books: [buildBook(words)],
    settings: { activeBookId: 'test-book' },
    cards: words.map((word, index) =>
      buildCard(word, { dueAt: toTimestamp(NOW_MS - HOUR_MS + index), ...cardOverrides[index] }),
    ),
  };
}

export async function openPracticeHub(setup: DeviceSetup = {}): Promise<FakeServices> {
  const services = await renderApp(setup);
  await pressTab('练习');
  return services;
}

export async function openHubEntry(title: string, setup: DeviceSetup): Promise<FakeServices> {
  const services = await openPracticeHub(setup);
  await pressButton(new RegExp(`^${title}`));
  return services;
}

/** The headwords of `buildWords` that are on the screen, top to bottom. */
export function listVisibleHeadwords(): string[] {
  return screen.queryAllByText(/^単語\d+$/).map((text) => text.props.children);
}

export async function readStoredCard(
  services: FakeServices,
  kanji: string,
): Promise<Card | undefined> {
  const idPattern = new RegExp(`^test-book:${kanji}\\D`);
  return selectCards(await readStoredState(services)).find(({ wordId }) => idPattern.test(wordId));
}
