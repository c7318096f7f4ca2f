import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { toRequestFailure } from '../../api/errors';
import type { AuthSession } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { FieldError } from '../../components/TextField';
import { Emphasis, Typography } from '../../components/Typography';
import { LOGIN_CODE_LENGTH } from '../../domain/account';
import { SECOND_MS } from '../../domain/time';
import { redeemLoginCode } from '../../store/account/accountThunks';
import { useAppDispatch } from '../../store/hooks';
import { useTickingNow } from '../common/useTickingNow';
import { CodeInput } from './CodeInput';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import { type SentCode, useCodeRequest } from './useCodeRequest';

function isCodeRejection(error: Error | null): boolean {
  return toRequestFailure(error).status === 400;
}

interface CodeStepProps {
  sentCode: SentCode;
  isStartingSession: boolean;
  onResent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
  onVerified: (session: AuthSession) => void;
}

export function CodeStep({
  sentCode: { email, resendAtMs },
  isStartingSession,
  onResent,
  onChangeEmail,
  onVerified,
}: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (fullCode: string) => dispatch(redeemLoginCode({ email, code: fullCode })),
    // After a network failure the digits stay, so that one tap retries them.
    onError: (error) => isCodeRejection(error) && setCode(''),
  });
  const resendRequest = useCodeRequest();
  const isBusy = verification.isPending || isStartingSession;
  const errorMessage = getSignInErrorMessage(resendRequest.error ?? verification.error);

  function handleResent(sentCode: SentCode): void {
    setCode('');
    verification.reset();
    onResent(sentCode);
  }

  function enterCode(nextCode: string): void {
    setCode(nextCode);
    verification.reset();
    if (resendRequest.isError) {
      resendRequest.reset();
    }
    if (nextCode.length === LOGIN_CODE_LENGTH) {
      verification.mutate(nextCode, { onSuccess: onVerified });
    }
  }

  return (
    <>
      <ScreenBody>
        <View className="gap-1">
          <Typography role="heading" variant="display">
            输入验证码
          </Typography>
          <Typography color="secondary">
            已发送至 <Emphasis color="foreground">{email}</Emphasis>
          </Typography>
        </View>
        <View className="gap-2.5">
          <CodeInput
            code={code}
            isInvalid={isCodeRejection(verification.error)}
            onChange={(nextCode) => !isBusy && nextCode !== code && enterCode(nextCode)}
          />
          {errorMessage === undefined ? (
            <Typography variant="caption" color="muted">
              10 分钟内有效，没收到请查看垃圾邮件
            </Typography>
          ) : (
            <FieldError message={errorMessage} />
          )}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <ResendButton
            resendAtMs={resendAtMs}
            isLoading={resendRequest.isPending}
            onPress={() => resendRequest.mutate(email, { onSuccess: handleResent })}
          />
          <Button label="更换邮箱" variant="text" size="compact" onPress={onChangeEmail} />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="登录"
          isDisabled={code.length < LOGIN_CODE_LENGTH}
          isLoading={isBusy}
          onPress={() => enterCode(code)}
          flex={1}
        />
      </ScreenFooter>
    </>
  );
}

interface ResendButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

function ResendButton({ resendAtMs, ...buttonProps }: ResendButtonProps): ReactElement {
  const remainingSeconds = Math.ceil((resendAtMs - useTickingNow()) / SECOND_MS);
  return (
    <Button
      {...buttonProps}
      label={remainingSeconds > 0 ? `${remainingSeconds} 秒后可重发` : '重新发送'}
      variant="tinted"
      size="compact"
      isDisabled={remainingSeconds > 0}
      className="min-w-36"
    />
  );
}
