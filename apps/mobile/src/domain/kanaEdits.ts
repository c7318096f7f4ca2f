export type ReadingError = 'longVowel' | 'sokuon' | 'voicing' | 'smallKana' | 'moraicNasal';

/** One difference between the typed and the expected kana. */
export interface KanaEdit {
  /** Empty when a kana is missing; `typedIndex` is then the index at which it belongs. */
  typed: string;
  typedIndex: number;
  /** Empty when the typed kana is extra. */
  expected: string;
  expectedIndex: number;
  /** Null when the edit belongs to no class. */
  error: ReadingError | null;
}

const SMALL_KANA = 'ぁぃぅぇぉゃゅょゎ';
const LARGE_KANA = 'あいうえおやゆよわ';

const E_COLUMN = 'えけせてねへめれぇ';
const O_COLUMN = 'おこそとのほもよろょぉ';

/** For each vowel, the unvoiced kana that it lengthens. */
const LENGTHENED_KANA: Record<string, string> = {
  あ: 'あかさたなはまやらわゃぁ',
  い: `いきしちにひみりぃ${E_COLUMN}`,
  う: `うくすつぬふむゆるゅぅ${O_COLUMN}`,
  え: E_COLUMN,
  お: O_COLUMN,
};

/** A classified edit costs less, so りょうこ for りょこう is read as a misplaced long vowel. */
const EDIT_COSTS = { classified: 2, unclassified: 3 };

export function isSmallKana(kana: string): boolean {
  return SMALL_KANA.includes(kana);
}

function removeVoicing(kana: string): string {
  return kana.normalize('NFD').charAt(0);
}

function enlargeKana(kana: string): string {
  return LARGE_KANA[SMALL_KANA.indexOf(kana)] ?? kana;
}

function isLongVowel(text: string, index: number): boolean {
  const kana = text.charAt(index);
  const previousKana = removeVoicing(text.charAt(index - 1));
  return kana === 'ー' || (index > 0 && (LENGTHENED_KANA[kana] ?? '').includes(previousKana));
}

/** Classifies the kana at `index` of `text`, which the other spelling lacks. */
function classifyUnpairedKana(text: string, index: number): ReadingError | null {
  const kana = text.charAt(index);
  if (kana === 'っ') {
    return 'sokuon';
  }
  if (kana === 'ん') {
    return 'moraicNasal';
  }
  if (isSmallKana(kana)) {
    return 'smallKana';
  }
  return isLongVowel(text, index) ? 'longVowel' : null;
}

function classifyReplacedKana(typed: string, expected: string): ReadingError | null {
  if (expected === 'っ' || (typed === 'っ' && expected === 'つ')) {
    return 'sokuon';
  }
  if (enlargeKana(typed) === enlargeKana(expected)) {
    return 'smallKana';
  }
  if (removeVoicing(typed) === removeVoicing(expected)) {
    return 'voicing';
  }
  return expected === 'ん' && 'うぬむっー'.includes(typed) ? 'moraicNasal' : null;
}

interface Alignment {
  cost: number;
  edits: KanaEdit[];
}

function appendEdit({ cost, edits }: Alignment, edit: KanaEdit): Alignment {
  const editCost = edit.error === null ? EDIT_COSTS.unclassified : EDIT_COSTS.classified;
  return { cost: cost + editCost, edits: [...edits, edit] };
}

/** The cheapest edits that turn `typedKana` into `expectedKana` (weighted Levenshtein). */
export function listKanaEdits(typedKana: string, expectedKana: string): KanaEdit[] {
  // `row[n]` aligns the typed kana up to `typedIndex` with the first n expected kana.
  let row: Alignment[] = [];
  for (let typedIndex = -1; typedIndex < typedKana.length; typedIndex += 1) {
    const previousRow = row;
    row = [];
    for (let expectedIndex = -1; expectedIndex < expectedKana.length; expectedIndex += 1) {
      const typed = typedKana.charAt(typedIndex);
      const expected = expectedKana.charAt(expectedIndex);
      const edit = { typed, typedIndex, expected, expectedIndex };
      const diagonal = previousRow[expectedIndex];
      const above = previousRow[expectedIndex + 1];
      const left = row[expectedIndex];
      const candidates: Alignment[] = [];
      if (left !== undefined) {
        const error = classifyUnpairedKana(expectedKana, expectedIndex);
        candidates.push(
          appendEdit(left, { ...edit, typed: '', typedIndex: typedIndex + 1, error }),
        );
      }
      if (above !== undefined) {
        const error = classifyUnpairedKana(typedKana, typedIndex);
        candidates.push(appendEdit(above, { ...edit, expected: '', error }));
      }
      if (diagonal !== undefined) {
        const error =
          isLongVowel(typedKana, typedIndex) && isLongVowel(expectedKana, expectedIndex)
            ? 'longVowel'
            : classifyReplacedKana(typed, expected);
        candidates.push(typed === expected ? diagonal : appendEdit(diagonal, { ...edit, error }));
      }
      candidates.sort((first, second) => first.cost - second.cost);
      row.push(candidates[0] ?? { cost: 0, edits: [] });
    }
  }
  return row.at(-1)?.edits ?? [];
}
