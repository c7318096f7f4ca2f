import { getHeadword, type StudyWord } from './studyWord';

interface SentenceParts {
  before: string;
  /** Empty when the sentence spells the word in a way that is not recognised. */
  match: string;
  after: string;
}

/** Finds the word in its example: as written, by its kanji stem when inflected, or in kana. */
export function splitExampleSentence(
  sentence: string,
  word: Pick<StudyWord, 'kanji' | 'kana'>,
): SentenceParts {
  const headword = getHeadword(word).replace(/[～〜~]|（.*）/g, '');
  const stem = /^(.*[一-龯].*?|.{2,}?)(する|[いうくぐすつぬぶむる])$/.exec(headword)?.[1];
  const match = [headword, stem, word.kana].find((form) => form && sentence.includes(form));
  if (match === undefined) {
    return { before: sentence, match: '', after: '' };
  }
  const matchIndex = sentence.indexOf(match);
  return {
    before: sentence.slice(0, matchIndex),
    match,
    after: sentence.slice(matchIndex + match.length),
  };
}
