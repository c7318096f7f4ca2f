import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppStore } from '../../store/hooks';
import { selectAttempt, selectDrafts } from '../../store/papers/paperSelectors';
import { endExpiredSections } from '../../store/papers/paperThunks';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { useSectionExpiry } from '../common/useSectionExpiry';

/** At launch, opens a member's latest draft, or its result if the time ran out meanwhile. */
export function useDraftResume(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const [launchDraft] = useState(() =>
    selectIsPremium(store.getState()) ? selectDrafts(store.getState())[0] : undefined,
  );
  useSectionExpiry();

  useEffect(() => {
    if (launchDraft === undefined) {
      return;
    }
    store.dispatch(endExpiredSections());
    if (selectAttempt(store.getState(), launchDraft.id) === undefined) {
      navigation.navigate('PaperSession', { paperId: launchDraft.paperId });
    } else {
      navigation.navigate('PaperResult', { attemptId: launchDraft.id });
    }
  }, [launchDraft, navigation, store]);
}
