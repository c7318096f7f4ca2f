import { parseWordTable, readDraft, type WordTable } from './wordTable';

/** Each row as `kanji/kana/meaning/note`. */
function parseDrafts(text: string) {
  const { rows, mapping } = parseWordTable(text) as WordTable;
  return rows.map(({ cells }) => Object.values(readDraft(cells, mapping)).join('/'));
}

describe('delimiters', () => {
  test.each(['\t', ',', '，', ';', '|', ' , '])('splits at %j', (delimiter) => {
    expect(parseDrafts(['桜', 'さくら', '樱花'].join(delimiter))).toEqual(['桜/さくら/樱花/']);
  });

  test.each([
    ['やくそく\t约定,承诺,约会', '/やくそく/约定,承诺,约会/'],
    ['やくそく,约定，承诺，约会', '/やくそく/约定，承诺，约会/'],
    ['やくそく,"约定,承诺"', '/やくそく/约定,承诺/'],
    ['やくそく, "约定,承诺"', '/やくそく/约定,承诺/'],
  ])('keeps the commas in the meaning of %j', (text, expected) => {
    expect(parseDrafts(text)).toEqual([expected]);
  });

  test('line numbers count empty lines and line breaks in cells', () => {
    const table = parseWordTable('\ufeffねこ,"猫\r\n小猫"\r\n,\r\n\rいぬ,狗\n');

    expect(table).toMatchObject({ rows: [{ lineNumber: 1 }, { lineNumber: 5 }] });
  });
});

describe('with a header', () => {
  test.each([
    '备注,中文,单词,读音',
    'Notes, Meaning ,KANJI,Kana',
    'メモ,意味,漢字,かな',
    '笔记（选填）,释义*,汉 字,假名：',
  ])('maps the columns of %j', (header) => {
    expect(parseDrafts(`${header}\n春天,樱花,桜,さくら`)).toEqual(['桜/さくら/樱花/春天']);
  });

  test('skips a title above the header', () => {
    expect(parseDrafts('第 3 课\n日期,1 月 8 日\n\n假名,释义\nねこ,猫')).toEqual(['/ねこ/猫/']);
  });

  test('skips a repeated header', () => {
    expect(parseDrafts('かな,意味\nねこ,猫\nかな,意味\nいぬ,狗')).toEqual([
      '/ねこ/猫/',
      '/いぬ/狗/',
    ]);
  });

  test('keeps the words above a header', () => {
    expect(parseDrafts('ねこ,猫\n假名,释义\nいぬ,狗')).toContain('/ねこ/猫/');
  });

  test('infers a column with an unknown name', () => {
    expect(parseDrafts('单词,念法,中文\n桜,さくら,樱花')).toEqual(['桜/さくら/樱花/']);
  });

  test('a word that is also a column name is not a header', () => {
    expect(parseDrafts('意味,いみ,意思')).toEqual(['意味/いみ/意思/']);
  });
});

describe('without a header', () => {
  test.each([
    '桜,さくら,樱花',
    '桜,樱花,さくら',
    'さくら,桜,樱花',
    'さくら,樱花,桜',
    '樱花,桜,さくら',
    '樱花,さくら,桜',
    '1,第 3 课,桜,さくら,sakura,⓪,名词,樱花',
  ])('infers the columns of %j', (text) => {
    expect(parseDrafts(text)).toEqual(['桜/さくら/樱花/']);
  });

  test('okurigana identify the kanji column', () => {
    expect(parseDrafts('信,てがみ,手紙\n喝,のむ,飲む')).toEqual([
      '手紙/てがみ/信/',
      '飲む/のむ/喝/',
    ]);
  });

  test('a kanji column does not replace a missing meaning', () => {
    expect(parseDrafts('桜,さくら\n約束,やくそく\n飲む,のむ')[0]).toBe('桜/さくら//');
  });

  test('short meanings before a note are not kanji', () => {
    expect(parseDrafts('ねこ,猫,家里养了一只\nいぬ,狗,邻居家的\nくるま,汽车,交通工具')[0]).toBe(
      '/ねこ/猫/家里养了一只',
    );
  });

  test('an example sentence becomes the note', () => {
    expect(parseDrafts('ねこ,猫がいます。,猫')).toEqual(['/ねこ/猫/猫がいます。']);
  });

  test('rows can mix both kinds of comma', () => {
    expect(parseDrafts('猫,ねこ,猫\n犬,いぬ，狗\n鳥，とり，鸟')).toEqual([
      '猫/ねこ/猫/',
      '犬/いぬ/狗/',
      '鳥/とり/鸟/',
    ]);
  });

  test('the numbers of a list are removed', () => {
    expect(parseDrafts('1. 猫，ねこ，猫\n2、犬，いぬ，狗')).toEqual(['猫/ねこ/猫/', '犬/いぬ/狗/']);
  });

  test('an unknown header does not affect the inference', () => {
    expect(parseDrafts('Front\tBack\n犬[いぬ]\t狗')[1]).toBe('犬/いぬ/狗/');
  });

  test('a row can omit its kanji cell', () => {
    expect(parseDrafts('パン，面包\n桜，さくら，樱花')).toEqual(['/パン/面包/', '桜/さくら/樱花/']);
  });

  test('a word in kana needs no reading', () => {
    expect(parseDrafts('桜\tさくら\t樱花\nパン\t\t面包')[1]).toBe('パン/パン/面包/');
  });
});

describe('Anki', () => {
  test.each([
    ['Space', ' '],
    ['colon', ':'],
    ['/', '/'],
  ])('follows #separator:%s', (name, delimiter) => {
    expect(parseDrafts(`#separator:${name}\nねこ${delimiter}猫`)).toEqual(['/ねこ/猫/']);
  });

  test('ignores the metadata columns', () => {
    const directives = '#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6';

    expect(parseDrafts(`${directives}\nx9\t基础\tにほんご\tねこ\t猫\t动物`)).toEqual(['/ねこ/猫/']);
  });

  test('reads #columns: as the header', () => {
    expect(parseDrafts('#columns:Meaning\tReading\tExpression\n信\tてがみ\t手紙')).toEqual([
      '手紙/てがみ/信/',
    ]);
  });

  test.each(['#html:true\n', ''])('converts HTML after the directive %j', (directive) => {
    expect(parseDrafts(`${directive}<b>ねこ</b>\t猫&nbsp;&amp;&#x27;&#39;<div>小猫</div>`)).toEqual(
      ["/ねこ/猫 &''\n小猫/"],
    );
  });

  test('keeps markup after #html:false', () => {
    expect(parseDrafts('#html:false\nタグ\t<br> 标签')).toEqual(['/タグ/<br> 标签/']);
  });

  test('removes sound tags', () => {
    expect(parseDrafts('ねこ[sound:neko.mp3]\t[sound:a.mp3]\t猫')).toEqual(['/ねこ/猫/']);
  });

  test.each([
    '食[た]べ 物[もの]\t食物',
    '食べ物\t食物\t食[た]べ 物[もの]',
    '<ruby>食<rp>(</rp><rt>た</rt><rp>)</rp></ruby>べ<ruby>物<rt>もの</rt></ruby>\t食物',
  ])('splits the furigana of %j', (text) => {
    expect(parseDrafts(text)).toEqual(['食べ物/たべもの/食物/']);
  });
});

describe('limits', () => {
  test('accepts 2,000 rows below a title and a header', () => {
    expect(parseDrafts(`生词\n假名,释义\n${'ねこ,猫\n\n'.repeat(2000)}`)).toHaveLength(2000);
  });

  test.each([
    ['tooManyRows', 'ねこ,猫\n'.repeat(2001)],
    ['tooLong', '猫'.repeat(2_000_001)],
    ['empty', ' \n\t\n'],
    ['empty', '假名,释义'],
    ['singleColumn', 'ねこ 猫\nいぬ 狗'],
  ])('rejects text with the code %s', (code, text) => {
    expect(parseWordTable(text)).toEqual({ code });
  });

  test('an unclosed quote is rejected with its line number', () => {
    expect(parseWordTable('ねこ,猫\nいぬ,"狗\nとり,鸟')).toEqual({
      code: 'unbalancedQuotes',
      lineNumber: 2,
    });
  });
});
