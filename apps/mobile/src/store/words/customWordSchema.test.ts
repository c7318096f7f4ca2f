import { zCustomWord } from '../../api/generated/zod.gen';
import { isPlainKana } from '../../domain/kana';
import { customWordSchema } from './customWordSchema';

const draft = { kanji: '', kana: 'さくら', meaningZh: '樱花', note: '' };

test.each([
  ['kanji', ' ', null],
  ['kanji', 'さくら', null],
  ['kanji', ' 消しｺﾞﾑ（名）', '消しゴム（名）'],
  ['kana', 'コーヒー', 'コーヒー'],
  ['kana', 'ﾍﾟｰｼﾞ', 'ページ'],
  ['kana', '\u3000さ くら\u200b ', 'さくら'],
  ['kana', 'か゛っこう', 'がっこう'],
  ['meaningZh', ' 食物\n\n食品\0 ', '食物；食品'],
  ['note', '\n', null],
  ['note', '第一行\n第二行 ', '第一行\n第二行'],
])('%s %j is stored as %j', (field, text, expected) => {
  expect(customWordSchema.parse({ ...draft, [field]: text })).toHaveProperty(field, expected);
});

test.each([
  ['kana', ' ', '请填写假名'],
  ['kana', '桜', '假名只能包含平假名或片假名'],
  ['kana', 'sakura', '假名只能包含平假名或片假名'],
  ['meaningZh', '\u3000', '请填写释义'],
])('%s %j fails with %s', (field, text, message) => {
  const { error } = customWordSchema.safeParse({ ...draft, [field]: text });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

describe.each([
  ['kanji', '𠮷', 40, '汉字最多 40 个字'],
  ['kana', 'あ', 40, '假名最多 40 个字'],
  ['meaningZh', '𠮷', 200, '释义最多 200 个字'],
  ['note', '𠮷', 500, '笔记最多 500 个字'],
])('%s', (field, character, maxLength, message) => {
  test(`accepts ${maxLength} code points`, () => {
    const result = customWordSchema.safeParse({ ...draft, [field]: character.repeat(maxLength) });

    expect(result.success).toBe(true);
  });

  test('rejects one more', () => {
    const text = character.repeat(maxLength + 1);

    expect(customWordSchema.safeParse({ ...draft, [field]: text }).error?.issues).toMatchObject([
      { message },
    ]);
  });
});

test('the kana rule accepts the same characters as the API', () => {
  const characters = Array.from({ length: 0x200 }, (_, index) =>
    String.fromCharCode(0x3000 + index),
  );

  expect(characters.filter(isPlainKana)).toEqual(
    characters.filter((character) => zCustomWord.shape.kana.safeParse(character).success),
  );
});
