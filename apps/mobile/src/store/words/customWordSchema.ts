import { z } from 'zod';

import { zCustomWord } from '../../api/generated/zod.gen';
import {
  normalizeMeaning,
  normalizeReading,
  normalizeSpelling,
  trimText,
  WORD_FIELD_LABELS,
  type WordContent,
  type WordField,
} from '../../domain/customWord';
import { isPlainKana } from '../../domain/kana';

const API_SCHEMAS: Record<WordField, z.ZodString> = {
  kanji: zCustomWord.shape.kanji.unwrap(),
  kana: zCustomWord.shape.kana.options[0],
  meaningZh: zCustomWord.shape.meaningZh,
  note: zCustomWord.shape.note.unwrap(),
};

function createFieldSchema(field: WordField, normalizeText: (text: string) => string): z.ZodString {
  const maxLength = API_SCHEMAS[field].maxLength ?? Infinity;
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, `${WORD_FIELD_LABELS[field]}最多 ${maxLength} 个字`);
}

/** The rules of both the form and the import. */
export const customWordSchema = z
  .object({
    kanji: createFieldSchema('kanji', normalizeSpelling),
    kana: createFieldSchema('kana', normalizeReading)
      .min(1, { error: '请填写假名', abort: true })
      .refine(isPlainKana, '假名只能包含平假名或片假名'),
    meaningZh: createFieldSchema('meaningZh', normalizeMeaning).min(1, '请填写释义'),
    note: createFieldSchema('note', trimText),
  })
  .transform(({ kanji, kana, meaningZh, note }): WordContent => ({
    kanji: kanji === '' || kanji === kana ? null : kanji,
    kana,
    meaningZh,
    note: note === '' ? null : note,
  }));
