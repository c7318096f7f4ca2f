import {
  StackActions,
  type StaticScreenProps,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { MembershipDetails } from './MembershipDetails';
import { MembershipOffer } from './MembershipOffer';
import { PURCHASE_NOTICES } from './purchaseNotices';

export type PaywallDestination =
  | { name: 'BookDetail'; params: { bookId: string } }
  | { name: 'PaperStart'; params: { paperId: string } }
  | { name: 'Leaderboard'; params?: undefined };

export function PaywallScreen({
  route,
}: StaticScreenProps<{ destination?: PaywallDestination }>): ReactElement {
  const { destination } = route.params;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isPremium = useAppSelector(selectIsPremium);
  const [isOfferShown, setIsOfferShown] = useState(!isPremium);
  if (!isPremium && !isOfferShown) {
    setIsOfferShown(true);
  }

  const leavePaywall = useCallback(() => {
    if (destination === undefined) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    }
  }, [destination, navigation]);

  // A purchase, a restore, a sign-in and another device all end the offer through the Entitlement.
  useFocusEffect(
    useCallback(() => {
      if (isPremium && isOfferShown) {
        showSnackbar({ message: PURCHASE_NOTICES.succeeded.title });
        leavePaywall();
      }
    }, [isOfferShown, isPremium, leavePaywall, showSnackbar]),
  );

  return (
    <Screen>
      {isOfferShown ? <MembershipOffer /> : <MembershipDetails onDone={leavePaywall} />}
    </Screen>
  );
}
