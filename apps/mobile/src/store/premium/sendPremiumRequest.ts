import type { AxiosInstance } from 'axios';

import { toRequestFailure } from '../../api/errors';
import { entitlementChanged } from '../sync/liveUpdatesSlice';
import type { AppThunk } from '../types';

/** Only a member calls `fetchResult`, so a 403 means that the stored Entitlement is stale. */
export function sendPremiumRequest<Result>(
  fetchResult: (api: AxiosInstance) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { api }) => {
    try {
      return await fetchResult(api);
    } catch (error) {
      if (toRequestFailure(error).code === 'premium_required') {
        dispatch(entitlementChanged());
      }
      throw error;
    }
  };
}
