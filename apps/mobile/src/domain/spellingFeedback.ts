import { isSmallKana, type KanaEdit, type ReadingError } from './kanaEdits';
import { hasMergedNasal, type SpellingResult } from './spelling';

const ERROR_NAMES: Record<ReadingError, string> = {
  longVowel: '长音',
  sokuon: '促音',
  voicing: '清浊音',
  smallKana: '大小假名',
  moraicNasal: '拨音',
};

/** By the combining mark of the decomposed kana. */
const VOICING_NAMES: Record<string, string> = { '\u3099': '浊音', '\u309A': '半浊音' };

function getKanaKindName({ error, expected }: KanaEdit): string {
  switch (error) {
    case null:
      return '';
    case 'voicing':
      return VOICING_NAMES[expected.normalize('NFD').charAt(1)] ?? '清音';
    case 'smallKana':
      return isSmallKana(expected) ? '小写的' : '大写的';
    default:
      return expected === 'つ' ? '大写的' : ERROR_NAMES[error];
  }
}

function describeEdit(edit: KanaEdit, expectedKana: string): string {
  const { typed, typedIndex, expected, expectedIndex } = edit;
  if (expected === '') {
    return `第 ${typedIndex + 1} 个假名 ${typed} 是多余的`;
  }
  const correction = `${getKanaKindName(edit)} ${expectedKana.charAt(expectedIndex)}`;
  if (typed !== '') {
    return `第 ${typedIndex + 1} 个假名是${correction}`;
  }
  return expectedIndex === 0
    ? `开头少了${correction}`
    : `${expectedKana.slice(0, expectedIndex)} 后面少了${correction}`;
}

/** The text of the result strip for a wrong answer. */
export function describeMisspelling(result: SpellingResult): { title: string; message: string } {
  const { typedKana, expectedKana, edits, errors } = result;
  const isUnrelated = errors.length === 0 && (edits.length > 1 || expectedKana.length < 3);
  if (typedKana === '' || isUnrelated) {
    return { title: typedKana === '' ? '记一下这个词' : '拼写不对', message: '已加入错词本' };
  }
  const errorNames = errors.map((error) => ERROR_NAMES[error]).join('、');
  return {
    title: errors.length === 0 ? '差一个假名' : `差一点：${errorNames}`,
    message: hasMergedNasal(typedKana, expectedKana)
      ? "ん 单独占一拍，罗马字写作 n'"
      : edits.map((edit) => describeEdit(edit, expectedKana)).join('\n'),
  };
}
