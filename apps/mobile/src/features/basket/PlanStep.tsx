import { legId, type PlannedLeg, type Wallet } from '@lepta/domain';
import { commonStrings, FailureBanner, Heading, StateCard, useFailureText, useStrings } from '@lepta/ui';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ListScreen, ONE_PAGE, Screen } from '@/components';
import { autoInvestStrings } from '@/features/autoInvest/strings';
import { usePurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { BasketSheet } from './BasketSheet';
import { planRows, type PlanRow } from './plan';
import { PlanHero, SpreadCard } from './PlanCards';
import { PlanFooter } from './PlanFooter';
import { PlannedLegRow } from './PlannedLegRow';
import { basketStrings } from './strings';
import { UnplacedCard } from './UnplacedCard';
import type { PlanRequest } from './useBasketForm';
import { usePlan } from './usePlan';

interface PlanStepProps {
  request: PlanRequest;
  wallet: Wallet;
  dropped: readonly PlannedLeg[];
  onDropped: (legs: PlannedLeg[]) => void;
  onBack: () => void;
}

/** Shows how the sum would be spread, lets the investor drop legs, and confirms the rest. */
export function PlanStep({ request, wallet, dropped, onDropped, onBack }: PlanStepProps): ReactNode {
  const t = useStrings(basketStrings);
  const autoInvest = useStrings(autoInvestStrings);
  const common = useStrings(commonStrings);
  const failureText = useFailureText();
  const navigation = useNavigation();
  const action = usePurchaseAction('buyBasket');
  const planning = usePlan(request, dropped, wallet);
  const { plan, error, isPaused, refresh } = planning;
  const rows = useMemo(() => planRows(plan?.legs ?? [], dropped), [plan, dropped]);
  // A screen opened from the plan may close this one too, on its way to a tab.
  usePreventRemove(!action.isDone, ({ data }) =>
    navigation.isFocused() ? onBack() : navigation.dispatch(data.action),
  );

  function drop(legs: PlannedLeg[]): void {
    action.reset();
    onDropped(legs);
  }
  const toggle = ({ id, leg, kept }: PlanRow): void =>
    drop(kept ? [...dropped, leg] : dropped.filter((each) => legId(each) !== id));

  const { choice, amount } = request;
  const frame = {
    title: t('plan.title'),
    subtitle:
      typeof choice === 'string'
        ? t('plan.byStrategy', { name: autoInvest(`presets.${choice}.name`) })
        : t('strategy.filters'),
    onBack,
  };
  if (!plan)
    return (
      <Screen {...frame}>
        {error ? (
          <StateCard
            state="error"
            hint={failureText(error)}
            action={{ title: common('retry'), onPress: refresh }}
          />
        ) : isPaused ? (
          <StateCard state="offline" />
        ) : (
          <StateCard state="loading" hint={t('plan.making')} />
        )}
      </Screen>
    );

  const unplaced = (
    <UnplacedCard
      parts={plan.unplaced}
      startsOpen={rows.length === 0}
      onChange={onBack}
      onRestore={() => drop([])}
    />
  );
  if (rows.length === 0)
    return (
      <Screen {...frame}>
        <StateCard
          icon="briefcase-search-outline"
          title={t('plan.nothing')}
          hint={t('plan.nothingHint')}
          action={{ title: t('plan.lookAgain'), loading: planning.isBehind, onPress: refresh }}
        />
        <FailureBanner error={error} />
        {unplaced}
      </Screen>
    );

  return (
    <>
      <ListScreen
        {...frame}
        divided
        header={
          <>
            <PlanHero plan={plan} amount={amount} />
            {unplaced}
            <SpreadCard {...plan} />
            <Heading title={t('legs.title')} subtitle={t('legs.hint')} />
          </>
        }
        list={{ ...ONE_PAGE, data: rows, isError: false, isPaused, refetch: refresh }}
        renderItem={(row) => <PlannedLegRow {...row} onToggle={() => toggle(row)} />}
        empty={{ title: t('plan.nothing') }}
        footer={<PlanFooter {...planning} plan={plan} action={action} />}
      />
      <BasketSheet action={action} />
    </>
  );
}
