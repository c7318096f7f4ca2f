import moment from 'moment';

import { createSelector } from '../../store/createSelector';
import { selectEntitlement, selectIsPremium } from '../../store/premium/premiumSlice';

/** Undefined for an account that has never been a member. */
export const selectExpiryText = createSelector(
  [selectEntitlement, selectIsPremium],
  (entitlement, isPremium) => {
    if (!entitlement?.expiresAt) {
      return undefined;
    }
    const date = moment(entitlement.expiresAt).format('YYYY 年 M 月 D 日');
    return isPremium ? `有效期至 ${date}` : `已于 ${date}到期`;
  },
);
