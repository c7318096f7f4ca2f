import {
  buildCard,
  buildCustomWord,
  buildWord,
  buildWords,
  NOW_MS,
} from '../../dev/testing/builders';
import {
  buildStudyQueue,
  countIntroducedWords,
  findNextDueAt,
  listDueItems,
  listUpcomingWords,
  takeNewWords,
} from './studyQueue';
import { convertCustomWord, type StudyItem, type StudyWord } from './studyWord';

const cat = buildWord({ kana: 'ねこ', lesson: 1 });
const dog = buildWord({ kana: 'いぬ', lesson: 2 });
const customWord = buildCustomWord();
const cherry = convertCustomWord(customWord);
const plan = { bookId: 'test-book', targetDate: null, startLesson: null, skipsKnownWords: false };

function indexWords(...words: StudyWord[]) {
  return new Map(words.map((word) => [word.id, word]));
}

function listKana(items: StudyItem[]) {
  return items.map(({ word }) => word.kana);
}

describe('listDueItems', () => {
  test('orders by oldest dueAt', () => {
    const cards = [buildCard(cat), buildCard(dog, { dueAt: '2027-01-01T00:00:00.000Z' })];

    expect(listKana(listDueItems(cards, [], indexWords(cat, dog), NOW_MS))).toEqual([
      'いぬ',
      'ねこ',
    ]);
  });

  test.each([
    ['due at this instant', { dueAt: '2027-01-08T01:00:00.000Z' }, 1],
    ['due in 1 ms', { dueAt: '2027-01-08T01:00:00.001Z' }, 0],
    ['mastered', { state: 'mastered' }, 0],
    ['new again after an undo', { state: 'new' }, 0],
  ] as const)('a card that is %s (%j) gives %i items', (_description, overrides, expectedCount) => {
    const items = listDueItems([buildCard(cat, overrides)], [], indexWords(cat), NOW_MS);

    expect(items).toHaveLength(expectedCount);
  });

  test('ignores a card whose word is unavailable', () => {
    expect(listDueItems([buildCard(cat)], [], indexWords(dog), NOW_MS)).toEqual([]);
  });

  test('includes a custom word without a card', () => {
    expect(listKana(listDueItems([], [customWord], indexWords(cherry), NOW_MS))).toEqual([
      'さくら',
    ]);
  });

  test('excludes an answered custom word until it is due', () => {
    const card = buildCard(cherry, { dueAt: '2027-01-09T00:00:00.000Z' });

    expect(listDueItems([card], [customWord], indexWords(cherry), NOW_MS)).toEqual([]);
  });
});

test('findNextDueAt skips cards that are already due', () => {
  const cards = [buildCard(cat), buildCard(dog, { dueAt: '2027-01-09T00:00:00.000Z' })];

  expect(findNextDueAt(cards, indexWords(cat, dog), NOW_MS)).toBe('2027-01-09T00:00:00.000Z');
});

test('countIntroducedWords excludes custom words', () => {
  const cards = [buildCard(cat), buildCard(cherry)];

  expect(countIntroducedWords(cards, indexWords(cat, cherry), '2027-01-07')).toBe(1);
});

describe('listUpcomingWords', () => {
  const skilful = buildWord({ kanji: '上手', kana: 'じょうず' });
  const upperHand = buildWord({ kanji: '上手', kana: 'うわて' });
  const homophone = buildWord({ kanji: '上図', kana: 'じょうず' });
  const knownWord = buildWord({ bookId: 'other-book', kanji: '上手', kana: 'じょうず' });
  const knownCards = [buildCard(knownWord)];

  test('excludes learned words', () => {
    expect(listUpcomingWords(plan, [cat, dog], [buildCard(cat)], indexWords())).toEqual([dog]);
  });

  test('starts from the chosen lesson', () => {
    expect(listUpcomingWords({ ...plan, startLesson: 2 }, [cat, dog], [], indexWords())).toEqual([
      dog,
    ]);
  });

  test('keeps words learned in another book by default', () => {
    expect(listUpcomingWords(plan, [skilful], knownCards, indexWords(knownWord))).toEqual([
      skilful,
    ]);
  });

  test('skips a known word only when kanji and kana both match', () => {
    const skippingPlan = { ...plan, skipsKnownWords: true };

    const words = listUpcomingWords(
      skippingPlan,
      [skilful, upperHand, homophone],
      knownCards,
      indexWords(knownWord),
    );

    expect(words).toEqual([upperHand, homophone]);
  });
});

test.each([
  [0, 10],
  [6, 4],
  [12, 0],
])(
  'with a goal of 10 and %i introduced today, %i new words remain',
  (introducedCount, expected) => {
    expect(takeNewWords(buildWords(30), 10, introducedCount)).toHaveLength(expected);
  },
);

describe('buildStudyQueue', () => {
  test('puts due reviews before new words', () => {
    const queue = buildStudyQueue([{ word: dog, card: buildCard(dog) }], [cat], NOW_MS);

    expect(listKana(queue)).toEqual(['いぬ', 'ねこ']);
  });

  test('takes at most 50 cards', () => {
    expect(buildStudyQueue([], buildWords(51), NOW_MS)).toHaveLength(50);
  });
});
