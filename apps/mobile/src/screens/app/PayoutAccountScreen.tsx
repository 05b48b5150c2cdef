import { isRated, type Loan } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { PayoutAccountCard } from '@/features/application/PayoutAccountCard';
import { applicationStrings } from '@/features/application/strings';
import { usePayoutAccountForm } from '@/features/application/usePayoutAccountForm';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { MyLoanGate } from '@/features/myLoan/MyLoanGate';
import { BankAccountDetails } from '@/features/wallet/BankAccountDetails';
import type { ScreenProps } from '@/navigation/routes';

function PayoutAccount({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationStrings);
  const { goBack } = useNavigation();
  const change = useMoneyAction('changePayoutAccount');
  const { form, discardDraft } = usePayoutAccountForm(loan.id);
  const start = form.handleSubmit((account) => change.start({ loanId: loan.id, account }));
  return (
    <Screen
      title={t('account.title')}
      footer={<MoneyButton action={change} title={t('account.save')} onPress={start} />}
    >
      <PayoutAccountCard loan={loan} form={form} />
      <MoneySheet
        action={change}
        title={t('account.title')}
        quote={({ account }) => <BankAccountDetails details={account} />}
        done={() => ({ title: t('account.done'), hint: t('account.doneHint') })}
        onDone={() => {
          discardDraft();
          goBack();
        }}
      />
    </Screen>
  );
}

export function PayoutAccountScreen({ route }: ScreenProps<'PayoutAccount'>): ReactNode {
  const t = useStrings(applicationStrings);
  return (
    <MyLoanGate title={t('account.title')} loanId={route.params.loanId} that={isRated}>
      {(loan) => <PayoutAccount loan={loan} />}
    </MyLoanGate>
  );
}
