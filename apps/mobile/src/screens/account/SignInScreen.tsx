import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { AuthSession } from '../../api/generated/types.gen';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { TopBar } from '../../components/TopBar';
import { selectIsAccountSwitch, selectOwner } from '../../store/account/accountSlice';
import { startSession } from '../../store/account/accountThunks';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { AccountSwitchStep } from './AccountSwitchStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { SentCode } from './useCodeRequest';

type SignInStep =
  | { name: 'email'; initialEmail: string }
  | { name: 'code'; sentCode: SentCode }
  | { name: 'accountSwitch'; session: AuthSession };

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const ownerEmail = useAppSelector(selectOwner)?.email ?? '';
  const [step, setStep] = useState<SignInStep>({ name: 'email', initialEmail: ownerEmail });
  const sessionStart = useMutation({
    mutationFn: (session: AuthSession) => store.dispatch(startSession(session)),
    onError(_error, { user }) {
      showSnackbar({ message: '无法在本机保存登录信息，请重试' });
      showEmailStep(user.email);
    },
  });

  function showEmailStep(initialEmail: string): void {
    setStep({ name: 'email', initialEmail });
  }

  function showCodeStep(sentCode: SentCode): void {
    setStep({ name: 'code', sentCode });
  }

  function completeSignIn(session: AuthSession): void {
    sessionStart.mutate(session, { onSuccess: () => navigation.goBack() });
  }

  function handleVerified(session: AuthSession): void {
    if (selectIsAccountSwitch(store.getState(), session.user)) {
      setStep({ name: 'accountSwitch', session });
    } else {
      completeSignIn(session);
    }
  }

  return (
    <Screen>
      <TopBar onClose={navigation.goBack} />
      {step.name === 'email' && (
        <EmailStep initialEmail={step.initialEmail} onSent={showCodeStep} />
      )}
      {step.name === 'code' && (
        <CodeStep
          sentCode={step.sentCode}
          isStartingSession={sessionStart.isPending}
          onResent={showCodeStep}
          onChangeEmail={() => showEmailStep(step.sentCode.email)}
          onVerified={handleVerified}
        />
      )}
      {step.name === 'accountSwitch' && (
        <AccountSwitchStep
          newUser={step.session.user}
          isLoading={sessionStart.isPending}
          onConfirm={() => completeSignIn(step.session)}
          onCancel={() => showEmailStep(ownerEmail)}
        />
      )}
    </Screen>
  );
}
