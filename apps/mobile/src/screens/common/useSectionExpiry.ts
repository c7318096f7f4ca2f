import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDrafts } from '../../store/papers/paperSelectors';
import { endExpiredSections } from '../../store/papers/paperThunks';
import { selectIsPremium } from '../../store/premium/premiumSlice';

/** Polled, because a single timeout would be late after the device has slept. */
const POLL_INTERVAL_MS = 500;

/** While the screen is focused, ends each paper section whose deadline has passed. */
export function useSectionExpiry(): void {
  const dispatch = useAppDispatch();
  const hasDeadline = useAppSelector(
    (state) =>
      selectIsPremium(state) && selectDrafts(state).some((draft) => draft.sectionEndsAt !== null),
  );

  useFocusEffect(
    useCallback(() => {
      if (hasDeadline) {
        dispatch(endExpiredSections());
        const timer = setInterval(() => dispatch(endExpiredSections()), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
      }
    }, [dispatch, hasDeadline]),
  );
}
