import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';

/** Returns the function that opens the leaderboard, by way of the Paywall without premium. */
export function useOpenLeaderboard(): () => void {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  return () =>
    isPremium
      ? navigation.navigate('Leaderboard')
      : navigation.navigate('Paywall', { destination: { name: 'Leaderboard' } });
}
