export function CustomWordsScreen(): null {
  return null;
}
