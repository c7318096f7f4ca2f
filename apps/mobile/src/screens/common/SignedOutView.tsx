import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';

import { StatusView } from '../../components/StatusView';
import { selectSignOutReason, type SignOutReason } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

export const SIGN_OUT_REASON_LABELS: Record<SignOutReason, string> = {
  sessionExpired: '登录已过期',
  accountDeleted: '账号已删除',
};

/** Replaces the content of a screen whose session ends while it is open. */
export function SignedOutView(): ReactElement {
  const navigation = useNavigation();
  const reason = useAppSelector(selectSignOutReason);
  return (
    <StatusView
      icon={CircleUserRound}
      title={reason === null ? '已退出登录' : SIGN_OUT_REASON_LABELS[reason]}
      message="学习记录仍保存在本机"
      action={{ label: '重新登录', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
