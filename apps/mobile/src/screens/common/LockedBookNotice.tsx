import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { WordBook } from '../../api/generated/types.gen';
import { Notice } from '../../components/Notice';
import { selectOwner, selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { selectEntitlement } from '../../store/premium/premiumSlice';
import type { RootState } from '../../store/rootReducer';

const LOCK_TEXTS = {
  signedOut: { title: '当前词书需要登录', actionLabel: '登录' },
  expired: { title: '会员已到期', actionLabel: '续费' },
  free: { title: '当前词书需要会员', actionLabel: '开通' },
};

/** A sign-out clears the Entitlement, so a signed-out learner may still be a member. */
function selectLockReason(state: RootState): keyof typeof LOCK_TEXTS {
  if (selectOwner(state) !== null && selectUser(state) === null) {
    return 'signedOut';
  }
  return selectEntitlement(state)?.expiresAt ? 'expired' : 'free';
}

export function LockedBookNotice({ book }: { book: WordBook }): ReactElement {
  const navigation = useNavigation();
  const reason = useAppSelector(selectLockReason);
  const { title, actionLabel } = LOCK_TEXTS[reason];
  const unlockBook = (): void =>
    reason === 'signedOut' ? navigation.navigate('SignIn') : navigation.navigate('Paywall', {});
  return (
    <Notice
      icon={Lock}
      tone="warning"
      title={title}
      message={`《${book.title}》的学习记录都还在，${actionLabel}后就能接着学`}
      action={{ label: actionLabel, onPress: unlockBook }}
    />
  );
}
