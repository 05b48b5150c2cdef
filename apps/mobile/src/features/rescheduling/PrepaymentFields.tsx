import { duesOf, prepaymentRange, totalOf } from '@lepta/domain';
import { Banner, FormChoice, FormMoney, Hero, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { NewScheduleCards } from './NewScheduleCards';
import { reschedulingStrings } from './strings';
import type { PrepaymentForm } from './usePrepaymentForm';

const CHOICES = ['term', 'payment'] as const;

/** The sum and what it is to lower, with the outcome as they are typed. */
export function PrepaymentFields({
  live,
  form: { control, plan },
}: LiveLoanProps & { form: PrepaymentForm }): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { money } = useFormat();
  const latest = live.state.applied.at(-1);
  const next = plan && duesOf(plan.after, live.calendar).next;

  function nextStep(): string {
    if (!plan) return t('prepay.needsSum');
    return plan.quote.toSend > 0 ? t('prepay.ifSentToday', plan.quote) : t('prepay.fromWaiting');
  }

  return (
    <>
      {latest?.kind === 'prepayment' && (
        <Banner tone="success" message={t('prepay.latest', { amount: totalOf(latest), date: latest.date })} />
      )}
      <FormMoney
        control={control}
        name="amount"
        label={t('prepay.amount')}
        hint={t('prepay.range', prepaymentRange(live, live.state))}
      />
      {live.loan.scheduleType !== 'bullet' && (
        <FormChoice
          control={control}
          name="reduce"
          label={t('prepay.reduce')}
          options={CHOICES.map((value) => ({ value, label: t(`prepay.choice.${value}`) }))}
        />
      )}
      <Hero
        testID="interest-saved"
        label={t('prepay.saved')}
        value={plan ? money(plan.quote.interestSaved) : '—'}
        caption={nextStep()}
      />
      {next && <Banner icon="calendar-clock-outline" message={t('prepay.nextStands', next)} />}
      {plan && <NewScheduleCards before={live.state} after={plan.after} />}
    </>
  );
}
