import type { RoundWords } from './practicePool';
import { shuffleItems } from './random';
import { checkSpelling, isSpellable } from './spelling';
import { getGloss, type StudyWord } from './studyWord';
import { SECOND_MS } from './time';
import {
  hasOverlappingSense,
  hasSharedSense,
  listSenseKeys,
  takeCompatibleWords,
} from './wordConflicts';

export const MATCHING_PAIR_COUNT = 6;
export const CHALLENGE_DURATION_MS = 60 * SECOND_MS;

const SPELLING_WORD_COUNT = 10;
const OPTION_COUNT = 4;
const MAX_CHOICE_TEXT_LENGTH = 16;

/** The server rejects a higher score. */
const MAX_CHALLENGE_SCORE = 150;

/** Exceeds `OPTION_COUNT`, so that near-synonyms can be left out. */
const COMPATIBLE_CANDIDATE_COUNT = 8;

/** Bounds the work per question, whatever the size of the pool. */
const MAX_DISTRACTOR_CANDIDATE_COUNT = 300;

/** One row of the grid: the word on the left, and the word whose meaning is on the right. */
export interface MatchingRow {
  word: StudyWord;
  meaning: StudyWord;
}

/** The grid has fewer than 6 rows only when conflicts leave too few learned words. */
export function buildMatchingGrid(
  { poolWords, paddingWords }: RoundWords,
  getRandom: () => number,
): MatchingRow[] {
  const words = takeCompatibleWords(poolWords.concat(paddingWords), MATCHING_PAIR_COUNT);
  const meanings = shuffleItems(words, getRandom);
  return shuffleItems(words, getRandom).map((word, rowIndex) => ({
    word,
    meaning: meanings[rowIndex] ?? word,
  }));
}

export function buildSpellingQueue({ poolWords }: RoundWords): StudyWord[] {
  const queue: StudyWord[] = [];
  for (const word of poolWords) {
    if (queue.length < SPELLING_WORD_COUNT && isSpellable(word.kana)) {
      queue.push(word);
    }
  }
  return queue;
}

/** The learned word that `input` spells, if it shares a sense with `word`. */
export function findTypedSynonym(
  input: string,
  word: StudyWord,
  { poolWords, paddingWords }: RoundWords,
): StudyWord | undefined {
  // The substring filter excludes most words before the slower `hasSharedSense`.
  const sensePrefixes = listSenseKeys(word).map((key) => key.charAt(0));
  return poolWords
    .concat(paddingWords)
    .filter(({ meaningZh }) => sensePrefixes.some((prefix) => meaningZh.includes(prefix)))
    .find((other) => hasSharedSense(word, other) && checkSpelling(input, other.kana).isCorrect);
}

export interface ChallengeQuestion {
  word: StudyWord;
  /** `word` and its distractors, in display order. */
  options: StudyWord[];
}

/** 一类动词·他动 and 二类动词 are both 动词: a Chinese option does not reveal the conjugation. */
function getWordClass({ pos }: StudyWord): string {
  return pos.replace(/^[一二三]类|·.*$/g, '');
}

/** A random order, with the part of speech of `word` first. */
function rankDistractors(
  word: StudyWord,
  candidates: StudyWord[],
  getRandom: () => number,
): StudyWord[] {
  const wordClass = getWordClass(word);
  const shuffledWords = shuffleItems(
    candidates.slice(0, MAX_DISTRACTOR_CANDIDATE_COUNT),
    getRandom,
  );
  const sameClassWords = shuffledWords.filter((candidate) => getWordClass(candidate) === wordClass);
  return [...new Set([...sameClassWords, ...shuffledWords])];
}

/** Asks the pool, then its padding, and only then repeats them. */
export function buildChallengeQuestion(
  { poolWords, paddingWords, bookWords }: RoundWords,
  questionIndex: number,
  getRandom: () => number,
): ChallengeQuestion {
  const learnedWords = poolWords.concat(paddingWords);
  const word = learnedWords[questionIndex % learnedWords.length];
  if (word === undefined) {
    throw new RangeError('poolWords and paddingWords must not both be empty');
  }
  const candidates = [
    word,
    ...rankDistractors(word, learnedWords, getRandom),
    ...rankDistractors(word, bookWords, getRandom),
  ];
  const distractors = takeCompatibleWords(candidates, COMPATIBLE_CANDIDATE_COUNT).slice(1);
  const nearSynonyms = distractors.filter((distractor) => hasOverlappingSense(word, distractor));
  const options = [
    word,
    ...distractors.filter((distractor) => !nearSynonyms.includes(distractor)),
    ...nearSynonyms,
  ];
  return { word, options: shuffleItems(options.slice(0, OPTION_COUNT), getRandom) };
}

export function calculateChallengeScore(correctCount: number): number {
  return Math.min(MAX_CHALLENGE_SCORE, correctCount);
}

/** The leading senses that fit a choice card; the first sense is never cut. */
export function getChoiceText(word: StudyWord): string {
  // A semicolon inside parentheses does not end a sense.
  const senses = getGloss(word).split(/[；;](?![^（(]*[）)])/);
  while (senses.length > 1 && senses.join('；').length > MAX_CHOICE_TEXT_LENGTH) {
    senses.pop();
  }
  return senses.join('；');
}
