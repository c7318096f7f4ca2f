import type { PaperQuestion } from '../api/generated/types.gen';
import { KANA_PATTERN } from './kana';

const MEANING_INSTRUCTION_PATTERN = /意思|含义|释义|词义|中文/;
/** These instructions mention a meaning, but ask for a Japanese word. */
const JAPANESE_INSTRUCTION_PATTERN = /[相接]近|相同|相反|写法|日[语文]/;

export interface TextSpan {
  text: string;
  isMarked: boolean;
}

/** In a stem of several lines, the first line is the Chinese instruction. */
export function parseStem(stem: string): { instruction: string | null; sentence: string } {
  const lineEndIndex = stem.indexOf('\n');
  return {
    instruction: lineEndIndex === -1 ? null : stem.slice(0, lineEndIndex),
    sentence: stem.slice(lineEndIndex + 1),
  };
}

/** `pattern` has one capture group, which `split` returns at the odd indexes. */
function splitSpans(text: string, pattern: RegExp): TextSpan[] {
  return text
    .split(pattern)
    .map((part, index) => ({ text: part, isMarked: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

/** Marks the text in 【】 and drops the brackets. */
export function splitUnderlinedSpans(text: string): TextSpan[] {
  return splitSpans(text, /【([^【】]*)】/);
}

/** Marks the text in 「」, with which a Chinese explanation quotes Japanese. */
export function splitQuotedSpans(text: string): TextSpan[] {
  return splitSpans(text, /(「[^「」]*」)/);
}

/**
 * A paper does not state the language of its options, and kanji alone are ambiguous. Options are
 * Chinese when the instruction asks for a meaning and at most one of them cites kana.
 */
export function hasChineseOptions({ stem, options }: PaperQuestion): boolean {
  const instruction = parseStem(stem).instruction ?? '';
  return (
    MEANING_INSTRUCTION_PATTERN.test(instruction) &&
    !JAPANESE_INSTRUCTION_PATTERN.test(instruction) &&
    options.filter((option) => KANA_PATTERN.test(option)).length <= 1
  );
}
