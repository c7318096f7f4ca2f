import { convertKatakana, listKanaReadings, normalizeKana } from './kana';
import { getGloss, getSpellingKey, type StudyWord } from './studyWord';

/** One spelling, with its copy in each book that has it. */
export interface SearchEntry {
  words: [StudyWord, ...StudyWord[]];
  /** Each written form and each sense, enclosed in `|`. */
  terms: string;
}

function buildTerms(word: StudyWord): string {
  const terms = `|${getSpellingKey(word)}|${word.searchKey ?? ''}|${getGloss(word)}|`;
  return convertKatakana(terms.normalize('NFKC').toLowerCase())
    .replace(/[~〜\s]/g, '')
    .replace(/[;,、()]/g, '|');
}

export function buildSearchIndex(words: StudyWord[]): SearchEntry[] {
  const entriesBySpelling = new Map<string, SearchEntry>();
  for (const word of words) {
    const spellingKey = getSpellingKey(word);
    const entry = entriesBySpelling.get(spellingKey);
    if (entry === undefined) {
      entriesBySpelling.set(spellingKey, { words: [word], terms: buildTerms(word) });
    } else {
      const { meaningZh, searchKey } = entry.words[0];
      const hasSameTerms = word.meaningZh === meaningZh && word.searchKey === searchKey;
      entry.terms += hasSameTerms ? '' : buildTerms(word);
      entry.words.push(word);
    }
  }
  return [...entriesBySpelling.values()];
}

/** Bounds the work for a pasted paragraph. */
const MAX_QUERY_LENGTH = 24;

/** Each rule turns printed romaji into what a Japanese keyboard needs for a possible reading. */
const ROMAJI_ALTERNATIVES: [RegExp, string][] = [
  [/ō/g, 'ou'],
  [/ō/g, 'oo'],
  [/ū/g, 'uu'],
  [/tch/g, 'cch'],
  [/m([bp])/g, 'n$1'],
  [/([td])i/g, '$1hi'],
  [/wo/g, 'who'],
  [/zu/g, 'du'],
  [/ji/g, 'di'],
  [/(.)wa$/, '$1ha'],
  [/([aiueo])\1/g, '$1-'],
];

/** The query as typed, without a final する, and as each reading that its romaji can stand for. */
function listQueryForms(query: string): string[] {
  const text = normalizeKana(query.slice(0, MAX_QUERY_LENGTH)).toLowerCase().replace(/\|/g, '');
  const spellings = new Set([text, text.replace(/(..)する$/, '$1')]);
  for (const [pattern, replacement] of ROMAJI_ALTERNATIVES) {
    [...spellings].forEach((spelling) => spellings.add(spelling.replace(pattern, replacement)));
  }
  const readings = [...spellings]
    .flatMap(listKanaReadings)
    // An unfinished syllable, as in たb, is ignored.
    .map((reading) => reading.replace(/([ぁ-ゖー])[a-z]{1,2}$/, '$1'));
  return [...new Set([text, ...readings])].filter((form) => form !== '');
}

/** Exact matches, then prefix matches, then the rest; each group keeps the index order. */
export function searchEntries(index: SearchEntry[], query: string): SearchEntry[] {
  const forms = listQueryForms(query);
  const matches = forms.flatMap((form) => filterEntries(index, form));
  const exactMatches = forms.flatMap((form) => filterEntries(matches, `|${form}|`));
  const prefixMatches = forms.flatMap((form) => filterEntries(matches, `|${form}`));
  return [...new Set(exactMatches.concat(prefixMatches, matches))];
}

function filterEntries(entries: SearchEntry[], text: string): SearchEntry[] {
  return entries.filter((entry) => entry.terms.includes(text));
}
