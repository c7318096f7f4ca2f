import { toRequestFailure } from '../../api/errors';
import type { Leaderboard } from '../../api/generated/types.gen';
import { fetchLeaderboard, type LeaderboardPeriod } from '../../api/leaderboard';
import { entitlementChanged } from '../sync/liveUpdatesSlice';
import type { AppThunk } from '../types';

export function loadLeaderboard(period: LeaderboardPeriod): AppThunk<Promise<Leaderboard>> {
  return async (dispatch, _getState, { api }) => {
    try {
      return await fetchLeaderboard(api, period);
    } catch (error) {
      // Only a member sends this request, so a refusal means that the stored Entitlement is stale.
      if (toRequestFailure(error).code === 'premium_required') {
        dispatch(entitlementChanged());
      }
      throw error;
    }
  };
}
