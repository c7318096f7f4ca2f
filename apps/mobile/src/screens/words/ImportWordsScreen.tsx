export function ImportWordsScreen(): null {
  return null;
}
