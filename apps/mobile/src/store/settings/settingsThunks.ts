import type { BookPlan, UserSettings } from '../../api/generated/types.gen';
import { stampLocalEdit } from '../../domain/records';
import { getBookPlan } from '../../domain/settings';
import type { AppThunk } from '../types';
import { settingsStored } from './settingsSlice';

export function saveSettings(changes: Partial<UserSettings>): AppThunk {
  return (dispatch, getState, { services }) => {
    const { settings, sync } = getState();
    const serverNowMs = services.clock.getNowMs() + sync.clockOffsetMs;
    dispatch(settingsStored(stampLocalEdit({ ...settings, ...changes }, settings, serverNowMs)));
  };
}

export function saveBookPlan(bookId: string, changes: Partial<BookPlan>): AppThunk {
  return (dispatch, getState) => {
    const { settings } = getState();
    const otherPlans = settings.bookPlans?.filter((plan) => plan.bookId !== bookId) ?? [];
    const plan = { ...getBookPlan(settings, bookId), ...changes };
    dispatch(saveSettings({ bookPlans: [...otherPlans, plan] }));
  };
}
