import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { isAwaitingVerification, type PurchaseStatus } from '../../domain/purchase';
import { useAppDispatch } from '../../store/hooks';
import { retryVerification } from '../../store/premium/entitlementThunks';
import { PROGRESS_LABELS, PURCHASE_NOTICES } from './purchaseNotices';
import { PERIOD_LABELS, type PlansState } from './usePlans';

interface PurchaseFooterProps {
  status: PurchaseStatus;
  plansState: PlansState;
  onPurchase: (productId: string) => void;
}

/** The result of the last attempt sits above the button, where a small phone shows it too. */
export function PurchaseFooter(props: PurchaseFooterProps): ReactElement {
  const { status, plansState } = props;
  const isNoticeInBody =
    isAwaitingVerification(status) ||
    (status === 'storeUnavailable' && plansState.status === 'unavailable');
  const notice = isNoticeInBody ? null : PURCHASE_NOTICES[status];
  return (
    <View className="gap-2 px-4 pb-2 pt-3">
      {notice !== null && (
        <FadeInView key={status}>
          <Notice {...notice} />
        </FadeInView>
      )}
      <PurchaseButton {...props} />
      {(plansState.status === 'ready' || plansState.status === 'loading') && (
        <Typography variant="caption" color="muted" className="text-center">
          自动续订，可随时在应用商店取消
        </Typography>
      )}
    </View>
  );
}

function PurchaseButton({ status, plansState, onPurchase }: PurchaseFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const progressLabel = PROGRESS_LABELS[status];
  const plan = plansState.status === 'ready' ? plansState.selectedPlan : undefined;

  if (status === 'uploadFailed' || status === 'delayed') {
    return <Button label="重新验证" onPress={() => dispatch(retryVerification())} />;
  }
  if (progressLabel === undefined && 'reloadPlans' in plansState) {
    return <Button label="重试" variant="tinted" onPress={plansState.reloadPlans} />;
  }
  const purchaseLabel = plan ? `购买 · ${plan.price} / ${PERIOD_LABELS[plan.period]}` : '购买';
  return (
    <Button
      label={progressLabel ?? purchaseLabel}
      variant={status === 'approvalPending' ? 'secondary' : 'primary'}
      isLoading={progressLabel !== undefined}
      isDisabled={progressLabel === undefined && plan === undefined}
      onPress={() => plan && onPurchase(plan.productId)}
    />
  );
}
