import type { BasketPlan, LegOrder } from '@lepta/domain';
import { Text, useAnnounced, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { type MoneyAction, MoneyButton } from '@/features/money';
import { basketStrings } from './strings';
import type { Planning } from './usePlan';

interface PlanFooterProps extends Omit<Planning, 'plan'> {
  plan: BasketPlan;
  action: MoneyAction<'buyBasket'>;
}

const asOrder = ({ loanId, offer, principal, cost }: LegOrder): LegOrder => ({
  loanId,
  offer,
  principal,
  cost,
});

/** The footer does not scroll, so with large text a banner would crowd out the plan. */
function StaleNote({ text }: { text: string }): ReactNode {
  return (
    <Text {...useAnnounced([text])} testID="plan-stale" variant="caption" color="warning" align="center">
      {text}
    </Text>
  );
}

/** Confirms a plan that is current, and otherwise renews it. */
export function PlanFooter({
  plan,
  isBehind,
  isPaused,
  stale,
  error,
  refresh,
  action,
}: PlanFooterProps): ReactNode {
  const t = useStrings(basketStrings);

  function renew(): void {
    action.reset();
    refresh();
  }

  // The code itself changes the balance, so nothing is called stale behind its sheet.
  if (!action.attempt && (isBehind || stale || error)) {
    const isPending = isBehind && !isPaused && !error;
    return (
      <>
        {stale && !error && <StaleNote text={t(`stale.${stale}`)} />}
        <MoneyButton
          action={{ isPending, error }}
          title={t(isPending ? 'plan.renewing' : 'plan.renew')}
          onPress={renew}
        />
      </>
    );
  }
  return (
    <MoneyButton
      action={action}
      title={t('plan.invest', { total: plan.total })}
      disabled={plan.legs.length === 0}
      onPress={() => action.start({ legs: plan.legs.map(asOrder) })}
    />
  );
}
