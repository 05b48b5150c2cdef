import { useCommand } from '@lepta/client';
import { applicationForm, isIssued, LOAN_LIMITS, type Loan } from '@lepta/domain';
import { FormMoney, FormText, QueryContent, Text, useFormat, useStrings, useZodForm } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen, UnsavedGuard } from '@/components';
import { PaymentCalculatorCard } from '@/features/application/PaymentCalculatorCard';
import { applicationStrings } from '@/features/application/strings';
import { MoneyButton } from '@/features/money';
import { useMyLoans } from '@/features/myLoan/useMyLoans';
import type { ScreenProps } from '@/navigation/routes';

type Props = ScreenProps<'Application'>;

function Application({ navigation, loans }: Props & { loans: Loan[] }): ReactNode {
  const t = useStrings(applicationStrings);
  const format = useFormat();
  // The draft that the identity check left, or else the last application.
  const [last] = useState(loans[0]);
  const { control, formState, handleSubmit } = useZodForm(applicationForm, {
    amount: last ? format.typedMoney(last.amount) : '',
    termMonths: String(last?.termMonths ?? LOAN_LIMITS.termMonths.usual),
    // An issued loan has served its purpose.
    purpose: last && !isIssued(last) ? last.purpose : '',
  });
  const typed = useWatch({ control });
  const apply = useCommand('applyForLoan');
  const send = handleSubmit((request) =>
    apply.mutate(request, { onSuccess: (params) => navigation.popTo('Tabs', { screen: 'MyLoan', params }) }),
  );

  return (
    <Screen title={t('title')} footer={<MoneyButton action={apply} title={t('send')} onPress={send} />}>
      {last && last.status !== 'draft' && <Text color="faint">{t('fromLast')}</Text>}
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

export function ApplicationScreen(props: Props): ReactNode {
  const t = useStrings(applicationStrings);
  const loans = useMyLoans();
  if (loans.data) return <Application {...props} loans={loans.data} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={loans}>{() => null}</QueryContent>
    </Screen>
  );
}
