import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../components/useIsCompact';
import type { Plan } from '../../services/billing';
import { PURCHASE_NOTICES } from './purchaseNotices';
import { PERIOD_LABELS, type PlansState } from './usePlans';

/** A small phone gets lower rows, so that it shows two plans without scrolling. */
function useOptionClasses(): string {
  const heightClass = useIsCompact() ? 'min-h-[52px]' : 'min-h-[68px]';
  return `flex-row items-center gap-3 rounded-card border px-4 py-2 ${heightClass}`;
}

interface PlanPickerProps {
  state: PlansState;
  isDisabled: boolean;
}

export function PlanPicker({ state, isDisabled }: PlanPickerProps): ReactElement {
  switch (state.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="正在加载" className="gap-3">
          <PlanSkeleton />
          <PlanSkeleton />
        </View>
      );
    case 'unavailable':
      return <Notice {...PURCHASE_NOTICES.storeUnavailable} />;
    case 'failed':
      return (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title="价格加载失败"
          message="连不上应用商店，请检查网络后重试"
        />
      );
    case 'ready':
      return (
        <View role="radiogroup" aria-label="会员方案" className="gap-3">
          {state.plans.map((plan) => (
            <PlanOption
              key={plan.productId}
              plan={plan}
              isSelected={plan === state.selectedPlan}
              isDisabled={isDisabled}
              onPress={() => state.selectPlan(plan.productId)}
            />
          ))}
        </View>
      );
  }
}

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function PlanOption({ plan, isSelected, isDisabled, onPress }: PlanOptionProps): ReactElement {
  const optionClasses = useOptionClasses();
  const periodLabel = PERIOD_LABELS[plan.period];
  return (
    <Touchable
      role="radio"
      aria-label={`${plan.title}，每${periodLabel} ${plan.price}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`${optionClasses} ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      <Icon source={isSelected ? CircleCheck : Circle} color={isSelected ? 'primary' : 'muted'} />
      <Typography variant="heading" className="flex-1">
        {plan.title}
      </Typography>
      <View className="flex-row items-baseline gap-1">
        <Typography variant="title">{plan.price}</Typography>
        <Typography variant="caption" color="secondary">{`/ ${periodLabel}`}</Typography>
      </View>
    </Touchable>
  );
}

function PlanSkeleton(): ReactElement {
  const optionClasses = useOptionClasses();
  return (
    <View className={`${optionClasses} border-border bg-surface`}>
      <View className="size-[22px] rounded-full bg-fill" />
      <View className="h-4 w-20 rounded-full bg-fill" />
      <View className="ml-auto h-4 w-16 rounded-full bg-fill" />
    </View>
  );
}
