import { requestAccountDeletion, requestLoginCode, verifyLoginCode } from '../../api/account';
import type {
  AuthSession,
  LoginCodeSent,
  LoginCodeVerification,
} from '../../api/generated/types.gen';
import { learnerDataCleared } from '../rootReducer';
import type { AppThunk } from '../types';
import {
  deletionRequested,
  selectIsAccountSwitch,
  selectOwner,
  selectUser,
  signedIn,
  signedOut,
  type SignOutReason,
} from './accountSlice';

export function sendLoginCode(email: string): AppThunk<Promise<LoginCodeSent>> {
  return (_dispatch, _getState, { api }) => requestLoginCode(api, email);
}

export function redeemLoginCode(
  verification: LoginCodeVerification,
): AppThunk<Promise<AuthSession>> {
  return (_dispatch, _getState, { api }) => verifyLoginCode(api, verification);
}

/** Erases the records of a different account; confirm first when `selectIsAccountSwitch` is true. */
export function startSession({ user, ...tokens }: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The stored tokens are unused while signed out, so a kill never pairs them with another user.
    if (selectUser(getState()) !== null) {
      dispatch(signedOut());
    }
    await services.tokenStorage.saveTokens(tokens);
    if (selectIsAccountSwitch(getState(), user)) {
      dispatch(learnerDataCleared());
    }
    dispatch(signedIn(user));
  };
}

/** Keeps the records and their pending flags for the next sign-in of the same account. */
export function signOut(reason?: SignOutReason): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(signedOut(reason));
    services.tokenStorage.clearTokens().catch(services.crashReporter.reportError);
  };
}

function completeDeletion(): AppThunk {
  return (dispatch) => {
    // Erasing comes first: after a sign-out, nothing would resume an interrupted deletion.
    dispatch(learnerDataCleared());
    dispatch(signOut());
  };
}

/** `code` is the API error code with which the server rejected the session. */
export function endRejectedSession(code: string): AppThunk {
  return (dispatch, getState) => {
    if (code !== 'user_not_found') {
      dispatch(signOut('sessionExpired'));
    } else if (getState().account.isDeletionRequested) {
      dispatch(completeDeletion());
    } else {
      dispatch(signOut('accountDeleted'));
    }
  };
}

/** Erases the account on the server and then on this device. A rejection has erased nothing here. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    dispatch(deletionRequested());
    try {
      await requestAccountDeletion(api);
      dispatch(completeDeletion());
    } catch (error) {
      // Without an owner, `endRejectedSession` has received `user_not_found` and finished the work.
      if (selectOwner(getState()) !== null) {
        throw error;
      }
    }
  };
}
