export function WrongWordsScreen(): null {
  return null;
}
