import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Touchable } from '../../components/Touchable';
import { Emphasis, Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import { isAwaitingVerification, isPurchaseInProgress } from '../../domain/purchase';
import { selectUser } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { PurchaseFooter } from './PurchaseFooter';
import { PURCHASE_NOTICES } from './purchaseNotices';
import { usePlans } from './usePlans';
import { usePurchaseFlow } from './usePurchaseFlow';

export function MembershipOffer(): ReactElement {
  const navigation = useNavigation();
  const plansState = usePlans();
  const { status, startRequest } = usePurchaseFlow();
  const isInProgress = isPurchaseInProgress(status);
  const verificationNotice = isAwaitingVerification(status) ? PURCHASE_NOTICES[status] : null;
  const hasFooterNotice = verificationNotice === null && PURCHASE_NOTICES[status] !== null;
  // A short screen has no room for the benefits, the plans and the footer's notice together.
  const areBenefitsHidden = useIsCompact() && hasFooterNotice && plansState.status === 'ready';
  return (
    <>
      <TopBar onClose={navigation.goBack}>
        <Touchable
          disabled={isInProgress}
          onPress={() => startRequest({ kind: 'restore' })}
          containerClassName={isInProgress ? 'opacity-30' : 'opacity-100'}
          className="min-h-11 justify-center px-2.5"
        >
          <Typography color="secondary">恢复购买</Typography>
        </Touchable>
      </TopBar>
      <ScreenBody>
        <View>
          <Typography role="heading" variant="display">
            开通言叶会员
          </Typography>
          <Typography color="secondary">会员到期后，学习记录仍会保留</Typography>
        </View>
        {!areBenefitsHidden && <BenefitList />}
        <View className="pt-1">
          {verificationNotice === null ? (
            <PlanPicker state={plansState} isDisabled={isInProgress} />
          ) : (
            <Notice {...verificationNotice} />
          )}
          <BuyerAccount />
        </View>
      </ScreenBody>
      <PurchaseFooter
        status={status}
        plansState={plansState}
        onPurchase={(productId) => startRequest({ kind: 'purchase', productId })}
      />
    </>
  );
}

/** Names the account that a purchase goes to. A member can sign in here without the store. */
function BuyerAccount(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  if (user !== null) {
    return (
      <Typography variant="caption" color="muted" className="py-[13px] text-center">
        {`开通账号：${user.email}`}
      </Typography>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate('SignIn')} className="min-h-11 justify-center">
      <Typography variant="caption" color="muted" className="text-center">
        已经开通过会员？<Emphasis>登录</Emphasis>
      </Typography>
    </Touchable>
  );
}
