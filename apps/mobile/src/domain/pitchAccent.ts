/**
 * Whether each mora is high, followed by one entry for a particle after the word. `accent` is the
 * number of the mora after which the pitch falls; 0 means that it never falls.
 */
export function listPitchLevels(moraCount: number, accent: number): boolean[] {
  return Array.from({ length: moraCount + 1 }, (_, moraIndex) =>
    moraIndex === 0 ? accent === 1 : accent === 0 || moraIndex < accent,
  );
}

export function getPitchPatternName(moraCount: number, accent: number): string {
  if (accent === 0) {
    return '平板型';
  }
  if (accent === 1) {
    return '头高型';
  }
  return accent >= moraCount ? '尾高型' : '中高型';
}
