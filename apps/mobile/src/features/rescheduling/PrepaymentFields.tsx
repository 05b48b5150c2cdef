import { prepaymentRange } from '@lepta/domain';
import { FormChoice, FormMoney, Hero, useFormat, useStrings } from '@lepta/ui';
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

  function nextStep(): string {
    if (!plan) return t('prepay.needsSum');
    return plan.quote.toSend > 0 ? t('prepay.ifSentToday', plan.quote) : t('prepay.fromWaiting');
  }

  return (
    <>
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
      {plan && <NewScheduleCards before={live.state} after={plan.after} />}
    </>
  );
}
