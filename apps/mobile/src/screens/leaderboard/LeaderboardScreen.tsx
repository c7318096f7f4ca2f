export function LeaderboardScreen(): null {
  return null;
}
