import { refusalOf } from '@lepta/client';
import type { CashOutOrder, CashOutPlan, Percent } from '@lepta/domain';
import { Banner, Card, FailureBanner, Field, QueryContent, StateCard, useStrings } from '@lepta/ui';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { HoldBanner, MoneyButton, type MoneyAction } from '@/features/money';
import { DestinationCard, DestinationGate, useNeedsAccount } from '@/features/wallet/destination';
import { isPlainWithdrawal } from './figures';
import { FloorChips } from './FloorChips';
import { CourseCard, LeftOutCard, PlanHero, ThereNowCard, WorstCaseCard } from './planCards';
import { cashOutStrings } from './strings';
import { usePlan } from './usePlan';
import { SlowWayRow } from './WaysOut';

function PlanCards({ plan }: { plan: CashOutPlan }): ReactNode {
  const t = useStrings(cashOutStrings);
  const short = (plan.amount ?? 0) - plan.total;
  const sells = plan.worstCase.count > 0;
  if (plan.total === 0)
    return (
      <>
        <StateCard icon="wallet-outline" title={t('plan.nothing')} hint={t('plan.nothingHint')} />
        <LeftOutCard plan={plan} />
      </>
    );
  return (
    <>
      <PlanHero plan={plan} />
      {short > 0 && (
        <Banner tone="warning" title={t('plan.short', { amount: short })} message={t('plan.shortHint')} />
      )}
      <ThereNowCard plan={plan} />
      {sells && <WorstCaseCard plan={plan} />}
      <LeftOutCard plan={plan} />
      {sells && <CourseCard plan={plan} />}
    </>
  );
}

interface PlanStepProps {
  order: CashOutOrder;
  cashOut: MoneyAction<'startCashOut'>;
  /** For a plan with nothing to cancel or sell. */
  withdrawal: MoneyAction<'withdraw'>;
  onFloor: (floorPercent: Percent) => void;
  onStart: (plan: CashOutPlan) => void;
  /** Answers every way back: the header, Android's button and the iOS swipe. */
  onBack: () => void;
}

export function PlanStep({ order, cashOut, withdrawal, onFloor, onStart, onBack }: PlanStepProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const needsAccount = useNeedsAccount();
  const query = usePlan(order, cashOut.attempt?.sent.quote);
  const refusal = refusalOf(query.error);
  const plan = refusal ? undefined : query.data;
  const plain = plan && isPlainWithdrawal(plan);
  const action = plain ? withdrawal : cashOut;
  usePreventRemove(!withdrawal.isDone, onBack);

  const footer = !needsAccount && !refusal && plan?.total !== 0 && (
    <MoneyButton
      action={action}
      title={t(plain ? 'order.withdraw' : 'plan.start')}
      disabled={!plan}
      onPress={() => plan && (plain ? withdrawal.start({ amount: plan.total }) : onStart(plan))}
    />
  );
  return (
    <Screen title={t('plan.title')} footer={footer}>
      {!action.error && !refusal && <HoldBanner />}
      <DestinationGate>
        {(account) => (
          <>
            {plan?.worstCase.count !== 0 && (
              <Field label={t('order.usualFloors')}>
                <FloorChips value={order.floorPercent} onChange={onFloor} />
              </Field>
            )}
            {refusal ? (
              <FailureBanner error={refusal} />
            ) : (
              <QueryContent query={query}>{(ready) => <PlanCards plan={ready} />}</QueryContent>
            )}
            {!!plan?.total && <DestinationCard account={account} />}
          </>
        )}
      </DestinationGate>
      <Card title={t('ways.slow')} gap={4}>
        <SlowWayRow />
      </Card>
    </Screen>
  );
}
