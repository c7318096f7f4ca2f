import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getPurchaseStatus, type PurchaseStatus, type StoreStatus } from '../../domain/purchase';
import { StoreUnavailableError } from '../../services/billing';
import { selectUser } from '../../store/account/accountSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectIsPremium, selectVerificationStatus } from '../../store/premium/premiumSlice';
import { purchasePlan, restorePurchase } from '../../store/premium/purchaseThunks';

type StoreRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };

const REQUEST_STATUSES = {
  purchase: { running: 'purchasing', failed: 'purchaseFailed' },
  restore: { running: 'restoring', failed: 'restoreFailed' },
} as const;

interface PurchaseFlow {
  status: PurchaseStatus;
  /** While signed out, opens SignIn first and continues after a successful sign-in. */
  startRequest(request: StoreRequest): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const navigation = useNavigation();
  const store = useAppStore();
  const verificationStatus = useAppSelector(selectVerificationStatus);
  const isPremium = useAppSelector(selectIsPremium);
  const userId = useAppSelector(selectUser)?.id;
  const [lastRequest, setLastRequest] = useState<{ buyerId: string; status: StoreStatus }>();
  const deferredRequestRef = useRef<StoreRequest | null>(null);
  const isSendingRef = useRef(false);

  const sendRequest = useCallback(
    async (request: StoreRequest, buyerId: string) => {
      // The second press of a double tap can arrive before the render that disables the button.
      if (isSendingRef.current) {
        return;
      }
      isSendingRef.current = true;
      const { running, failed } = REQUEST_STATUSES[request.kind];
      const thunk =
        request.kind === 'purchase'
          ? purchasePlan(request.productId, buyerId)
          : restorePurchase(buyerId);
      setLastRequest({ buyerId, status: running });
      const status = await store
        .dispatch(thunk)
        .catch((error): StoreStatus =>
          error instanceof StoreUnavailableError ? 'storeUnavailable' : failed,
        );
      isSendingRef.current = false;
      setLastRequest({ buyerId, status });
    },
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      const request = deferredRequestRef.current;
      const user = selectUser(store.getState());
      deferredRequestRef.current = null;
      if (request !== null && user !== null) {
        sendRequest(request, user.id);
      }
    }, [sendRequest, store]),
  );

  function startRequest(request: StoreRequest): void {
    if (userId === undefined) {
      deferredRequestRef.current = request;
      navigation.navigate('SignIn');
    } else {
      sendRequest(request, userId);
    }
  }

  const storeStatus = lastRequest && lastRequest.buyerId === userId ? lastRequest.status : 'idle';
  return { status: getPurchaseStatus(storeStatus, verificationStatus, isPremium), startRequest };
}
