import { normalizeKana } from './kana';
import { getGloss, getHeadword, getPromptText, splitSenses, type StudyWord } from './studyWord';

/** The senses without notation or an adjectival suffix, so that 新的 equals 新. */
export function listSenseKeys(word: StudyWord): string[] {
  const keys = splitSenses(word)
    .flatMap((sense) => sense.split(/[/／]/))
    .map((sense) => sense.replace(/[\s…~～“”？?]/g, '').replace(/(.)的$/, '$1'))
    .filter((key) => key !== '');
  return keys.length > 0 ? keys : [getGloss(word)];
}

export function hasSharedSense(first: StudyWord, second: StudyWord): boolean {
  const firstKeys = listSenseKeys(first);
  return listSenseKeys(second).some((key) => firstKeys.includes(key));
}

/** True when one sense contains another. Such words can be near-synonyms: 彻底放弃 and 放弃. */
export function hasOverlappingSense(first: StudyWord, second: StudyWord): boolean {
  const firstKeys = listSenseKeys(first);
  return listSenseKeys(second).some((key) =>
    firstKeys.some((firstKey) => firstKey.includes(key) || key.includes(firstKey)),
  );
}

/** A grammar pattern lists its variants with slashes, and can carry a label in brackets. */
function listForms(text: string): string[] {
  return normalizeKana(text)
    .replace(/\[[^\]]*\]|\([^)]*\)|[,、]/g, '')
    .split('/');
}

/** Also true for かく and 書く: a prompt in kana can be read as either word. */
function isWrittenLike(word: StudyWord, otherWord: StudyWord): boolean {
  const otherForms = [getHeadword(otherWord), otherWord.kana].flatMap(listForms);
  const forms = [getHeadword(word), getPromptText(word)].flatMap(listForms);
  return forms.some((form) => otherForms.includes(form));
}

/** Two words in conflict would give one question or grid two correct answers. */
export function hasConflict(first: StudyWord, second: StudyWord): boolean {
  return (
    hasSharedSense(first, second) || isWrittenLike(first, second) || isWrittenLike(second, first)
  );
}

/** Up to `maxCount` of `candidates`, in order, skipping each that conflicts with an earlier one. */
export function takeCompatibleWords(candidates: StudyWord[], maxCount: number): StudyWord[] {
  const words: StudyWord[] = [];
  for (const candidate of candidates) {
    if (words.length === maxCount) {
      break;
    }
    if (!words.some((word) => hasConflict(word, candidate))) {
      words.push(candidate);
    }
  }
  return words;
}
