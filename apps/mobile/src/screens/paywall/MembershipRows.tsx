import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { MenuRow } from '../../components/Rows';
import { isPurchaseInProgress } from '../../domain/purchase';
import { selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { useTheme } from '../../theme/ThemeProvider';
import { PROGRESS_LABELS, PURCHASE_NOTICES } from './purchaseNotices';
import { selectExpiryText } from './selectExpiryText';
import { usePurchaseFlow } from './usePurchaseFlow';

export function MembershipRows(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isPremium = useAppSelector(selectIsPremium);
  const expiryText = useAppSelector(selectExpiryText);
  const inactiveText = useAppSelector(selectUser) === null ? '未登录' : '未开通';
  const { status, startRequest } = usePurchaseFlow();
  const isInProgress = isPurchaseInProgress(status);
  const notice = isInProgress ? null : PURCHASE_NOTICES[status];
  return (
    <>
      <MenuRow
        icon={Crown}
        title="言叶会员"
        description={expiryText}
        value={isPremium || expiryText !== undefined ? undefined : inactiveText}
        onPress={() => navigation.navigate('Paywall', {})}
      />
      <MenuRow
        icon={RotateCcw}
        title={PROGRESS_LABELS[status] ?? '恢复购买'}
        accessory={isInProgress && <ActivityIndicator aria-hidden color={colors.muted} />}
        onPress={isInProgress ? undefined : () => startRequest({ kind: 'restore' })}
      />
      {notice !== null && (
        <View className="pb-4">
          <Notice {...notice} />
        </View>
      )}
    </>
  );
}
