import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { PlanOption } from '../../components/subscription/PlanOption';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryState } from '../../components/ui/QueryState';
import { Skeleton } from '../../components/ui/Skeleton';
import {
  useBillingAction,
  usePlans,
} from '../../data/subscription/usePurchases';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { BillingService } from '../../types/BillingService';

const OUTCOME_VARIANTS = {
  activated: 'success',
  cancelled: 'info',
  no_purchase: 'info',
  unconfirmed: 'error',
  failed: 'error',
} as const;

export function StorePlans({
  billing,
}: {
  billing: BillingService;
}): ReactNode {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const plansQuery = usePlans(billing);
  const action = useBillingAction(billing);
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const { plans = [], activePlanId } = plansQuery.data ?? {};
  const planId = chosenPlanId ?? activePlanId ?? plans[0]?.id;
  const pendingType = action.isPending ? action.variables.type : undefined;

  return (
    <Column>
      <QueryState
        compact
        query={plansQuery}
        isEmpty={plans.length === 0}
        skeleton={<Skeleton count={2} height={64} />}
        empty={<Notice message={t('subscription.noPlans')} />}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('subscription.plans')}>
          {plans.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isCurrent={plan.id === activePlanId}
              isSelected={plan.id === planId}
              onSelect={() => setChosenPlanId(plan.id)}
            />
          ))}
        </Column>
      </QueryState>
      {action.isError && (
        <Notice variant="error" message={getErrorMessage(action.error)} />
      )}
      {action.isSuccess && (
        <Notice
          variant={OUTCOME_VARIANTS[action.data]}
          message={t(`subscription.outcome.${action.data}`)}
        />
      )}
      {planId !== undefined && (
        <Button
          label={t('subscription.subscribe')}
          loading={pendingType === 'purchase'}
          disabled={pendingType === 'restore'}
          onPress={() => action.mutate({ type: 'purchase', planId })}
        />
      )}
      <Button
        compact
        variant="text"
        label={t('subscription.restore')}
        loading={pendingType === 'restore'}
        disabled={pendingType === 'purchase'}
        onPress={() => action.mutate({ type: 'restore' })}
      />
    </Column>
  );
}
