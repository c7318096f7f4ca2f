import type { StaticScreenProps } from '@react-navigation/native';

export type PaywallDestination =
  | { name: 'BookDetail'; params: { bookId: string } }
  | { name: 'PaperStart'; params: { paperId: string } }
  | { name: 'Leaderboard'; params?: undefined };

export function PaywallScreen(
  _props: StaticScreenProps<{ destination?: PaywallDestination }>,
): null {
  return null;
}
