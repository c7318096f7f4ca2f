import type { AuthSession } from '../../api/generated/types.gen';
import type { AppThunk } from '../types';
import { signedIn } from './accountSlice';

export function startSession({ user, ...tokens }: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.saveTokens(tokens);
    dispatch(signedIn(user));
  };
}
