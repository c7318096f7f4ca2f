import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { selectSignOutReason } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { SIGN_OUT_REASON_LABELS } from '../common/SignedOutView';

export function SessionExpiredNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (useAppSelector(selectSignOutReason) !== 'sessionExpired') {
    return null;
  }
  return (
    <Notice
      icon={CloudOff}
      title={SIGN_OUT_REASON_LABELS.sessionExpired}
      message="新的记录暂时只存在本机"
      action={{ label: '去登录', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
