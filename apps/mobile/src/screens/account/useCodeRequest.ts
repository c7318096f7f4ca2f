import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { sendLoginCode } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';

export interface SentCode {
  email: string;
  /** The device time from which the server accepts another request for `email`. */
  resendAtMs: number;
}

/** A mutation that mails a login code to the given address. */
export function useCodeRequest(): UseMutationResult<SentCode, Error, string> {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  return useMutation({
    async mutationFn(email: string) {
      const { resendAfterSeconds } = await dispatch(sendLoginCode(email));
      return { email, resendAtMs: clock.getNowMs() + resendAfterSeconds * SECOND_MS };
    },
  });
}
