import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { MenuRow } from '../../components/Rows';
import { getDisplayName } from '../../domain/account';
import { formatCount } from '../../domain/formatting';
import { selectOwner, selectSignOutReason, selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { selectPendingCount } from '../../sync/syncSelectors';
import { SIGN_OUT_REASON_LABELS } from '../common/SignedOutView';
import { SyncRow } from './SyncRow';

export function AccountRows(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const { nickname } = useAppSelector(selectSettings);
  if (user === null) {
    return <SignInRow />;
  }
  return (
    <>
      <MenuRow
        icon={CircleUserRound}
        title={getDisplayName(nickname, user.id)}
        description={user.email}
        onPress={() => navigation.navigate('Account')}
      />
      <SyncRow />
    </>
  );
}

function SignInRow(): ReactElement {
  const navigation = useNavigation();
  const hasOwner = useAppSelector(selectOwner) !== null;
  const reason = useAppSelector(selectSignOutReason);
  const pendingCount = useAppSelector(selectPendingCount);
  const canResumeUpload = hasOwner && pendingCount > 0 && reason !== 'accountDeleted';
  const idleDescription = reason === null ? '备份并同步学习记录' : '记录仍在本机';
  return (
    <MenuRow
      icon={CircleUserRound}
      title={reason === 'sessionExpired' ? '重新登录' : '登录'}
      description={canResumeUpload ? `${formatCount(pendingCount)} 项更改待上传` : idleDescription}
      accessory={reason && <Badge label={SIGN_OUT_REASON_LABELS[reason]} tone="warning" />}
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
