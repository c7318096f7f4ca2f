const LATIN_WIDTH_EM = 0.65;

/** The largest font size within `range` at which `text` fits on one line of `width` points. */
export function fitFontSize(
  text: string,
  width: number,
  range: { min: number; max: number },
): number {
  const widthEm = [...text].reduce(
    (sum, character) => sum + (character <= '~' ? LATIN_WIDTH_EM : 1),
    0,
  );
  return Math.max(range.min, Math.min(range.max, Math.floor(width / widthEm)));
}
