import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Leaderboard } from '../../api/generated/types.gen';
import { fetchLeaderboard, type LeaderboardPeriod } from '../../api/leaderboard';
import { SECOND_MS } from '../../domain/time';
import { selectUser } from '../../store/account/accountSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { observeState } from '../../store/observeState';
import { sendPremiumRequest } from '../../store/premium/sendPremiumRequest';
import {
  leaderboardVisibilityChanged,
  selectLeaderboardRevision,
} from '../../store/sync/liveUpdatesSlice';

const QUERY_NAME = 'leaderboard';

/** The change notifications within this interval cause one request. */
const THROTTLE_INTERVAL_MS = SECOND_MS;

/** Loads the leaderboard, and keeps it live while the screen is focused. */
export function useLeaderboardQuery(period: LeaderboardPeriod): UseQueryResult<Leaderboard> {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const userId = useAppSelector(selectUser)?.id;

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = observeState(store, selectLeaderboardRevision, () => {
        timer ??= setTimeout(() => {
          timer = undefined;
          queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
        }, THROTTLE_INTERVAL_MS);
      });
      store.dispatch(leaderboardVisibilityChanged(true));
      return () => {
        clearTimeout(timer);
        unsubscribe();
        store.dispatch(leaderboardVisibilityChanged(false));
      };
    }, [queryClient, store]),
  );

  return useQuery({
    queryKey: [QUERY_NAME, userId, period],
    queryFn: () => store.dispatch(sendPremiumRequest((api) => fetchLeaderboard(api, period))),
    refetchOnReconnect: true,
    subscribed: useIsFocused(),
  });
}
