import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Services } from '../services/services';
import type { RootState } from './rootReducer';

export interface ThunkDependencies {
  api: AxiosInstance;
  services: Services;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A rehydrated store with its dependencies; it runs without React. */
export interface AppRuntime extends ThunkDependencies {
  store: AppStore;
}
