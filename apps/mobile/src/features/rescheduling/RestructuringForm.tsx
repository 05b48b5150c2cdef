import { useCommand } from '@lepta/client';
import {
  planRestructuring,
  RESTRUCTURING_LIMITS,
  restructuringRequestForm,
  wantedTermForm,
} from '@lepta/domain';
import { FormText, Text, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { UnsavedGuard } from '@/components';
import { MoneyButton } from '@/features/money';
import { IssuedLoanScreen } from '@/features/myLoan/LiveLoanGate';
import type { LiveLoanProps } from '@/features/myLoan/useLiveLoan';
import { TalksBanner } from './LoanBanners';
import { NewScheduleCards } from './NewScheduleCards';
import { reschedulingStrings } from './strings';

/** Asks for a restructuring, with an estimate of its schedule as the term is typed. */
export function RestructuringForm({ live }: LiveLoanProps): ReactNode {
  const t = useStrings(reschedulingStrings);
  const { loan, state } = live;
  const { control, formState, handleSubmit } = useZodForm(restructuringRequestForm, {
    months: '',
    holidayMonths: '0',
    reason: '',
  });
  const term = wantedTermForm.safeParse(useWatch({ control })).data;
  const plan = term && planRestructuring(live, term, live.dayEnd);
  const ask = useCommand('askRestructuring');
  const send = handleSubmit((request) => ask.mutate({ loanId: loan.id, ...request }));

  return (
    <IssuedLoanScreen
      loan={loan}
      title={t('restructuring')}
      footer={<MoneyButton action={ask} title={t('ask.send')} onPress={send} />}
    >
      <TalksBanner live={live} />
      <Text color="secondary">{t('ask.intro')}</Text>
      <FormText
        control={control}
        name="months"
        inputMode="numeric"
        label={t('ask.months')}
        hint={t('ask.monthsHint', { left: state.unpaid.length, most: RESTRUCTURING_LIMITS.months })}
      />
      <FormText
        control={control}
        name="holidayMonths"
        inputMode="numeric"
        label={t('ask.holiday')}
        hint={t('ask.holidayHint', { most: RESTRUCTURING_LIMITS.holidayMonths })}
      />
      <FormText
        control={control}
        name="reason"
        multiline
        label={t('ask.reason')}
        hint={t('ask.reasonHint')}
      />
      {plan && 'after' in plan && <NewScheduleCards before={plan.before} after={plan.after} />}
      <UnsavedGuard when={formState.isDirty && !ask.isSuccess} />
    </IssuedLoanScreen>
  );
}
