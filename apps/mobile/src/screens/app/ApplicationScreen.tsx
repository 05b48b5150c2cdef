import { useCommand } from '@lepta/client';
import { applicationForm, LOAN_LIMITS } from '@lepta/domain';
import { FormMoney, FormText, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen, UnsavedGuard } from '@/components';
import { PaymentCalculatorCard } from '@/features/application/PaymentCalculatorCard';
import { applicationStrings } from '@/features/application/strings';
import { MoneyButton } from '@/features/money';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import type { ScreenProps } from '@/navigation/routes';

export function ApplicationScreen({ navigation }: ScreenProps<'Application'>): ReactNode {
  const t = useStrings(applicationStrings);
  const format = useFormat();
  const draft = useMyLoans().data?.find(({ status }) => status === 'draft');
  const { control, formState, handleSubmit } = useZodForm(applicationForm, {
    amount: draft ? format.typedMoney(draft.amount) : '',
    termMonths: String(LOAN_LIMITS.termMonths.usual),
    purpose: '',
  });
  const typed = useWatch({ control });
  const apply = useCommand('applyForLoan');
  const send = handleSubmit((request) =>
    apply.mutate(request, { onSuccess: (params) => navigation.popTo('Tabs', { screen: 'MyLoan', params }) }),
  );

  return (
    <Screen title={t('title')} footer={<MoneyButton action={apply} title={t('send')} onPress={send} />}>
      <FormMoney
        control={control}
        name="amount"
        label={t('amount')}
        hint={t('amountHint', LOAN_LIMITS.amount)}
      />
      <FormText
        control={control}
        name="termMonths"
        inputMode="numeric"
        label={t('termMonths')}
        hint={t('termHint', LOAN_LIMITS.termMonths)}
      />
      <FormText control={control} name="purpose" multiline label={t('purpose')} hint={t('purposeHint')} />
      <PaymentCalculatorCard typed={typed} />
      <UnsavedGuard when={formState.isDirty && !apply.isSuccess} />
    </Screen>
  );
}
