import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type Plan, StoreUnavailableError } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';

export const PERIOD_LABELS: Record<Plan['period'], string> = { month: '月', year: '年' };

export type PlansState =
  | { status: 'loading' }
  | { status: 'unavailable' | 'failed'; reloadPlans: () => void }
  | { status: 'ready'; plans: Plan[]; selectedPlan: Plan; selectPlan: (productId: string) => void };

/** The store's plans; the first is selected until the learner chooses another. */
export function usePlans(): PlansState {
  const { billing } = useServices();
  const [productId, setProductId] = useState<string>();
  const query = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const plans = query.data ?? [];
  const selectedPlan = plans.find((plan) => plan.productId === productId) ?? plans[0];

  if (selectedPlan !== undefined && !query.isError) {
    return { status: 'ready', plans, selectedPlan, selectPlan: setProductId };
  }
  if (query.isFetching) {
    return { status: 'loading' };
  }
  // A store that answers without any plan does not sell in the learner's region.
  const isUnavailable = !query.isError || query.error instanceof StoreUnavailableError;
  return { status: isUnavailable ? 'unavailable' : 'failed', reloadPlans: query.refetch };
}
