import { canChangePayoutAccount, isRated, type Loan } from '@lepta/domain';
import { Banner, QueryContent, useFailureText, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { applicationStrings } from '@/features/application/strings';
import { usePayoutAccount } from '@/features/application/usePayoutAccount';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { MyLoanGate } from '@/features/myLoan/MyLoanGate';
import { NewAccountCard, SavedAccountCard } from '@/features/wallet/BankAccountCards';
import { BankAccountDetails } from '@/features/wallet/BankAccountDetails';
import { useAccountForm } from '@/features/wallet/useAccountForm';
import type { ScreenProps } from '@/navigation/routes';

function PayoutAccount({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationStrings);
  const { goBack } = useNavigation();
  const change = useMoneyAction('changePayoutAccount');
  const failureText = useFailureText();
  const account = usePayoutAccount(loan.id);
  const open = canChangePayoutAccount(loan);
  const { form, discardDraft } = useAccountForm('payout-account');
  const start = form.handleSubmit((account) => change.start({ loanId: loan.id, account }));
  return (
    <Screen
      title={t('account.title')}
      footer={open && <MoneyButton action={change} title={t('account.save')} onPress={start} />}
    >
      <QueryContent query={account}>{(saved) => saved && <SavedAccountCard saved={saved} />}</QueryContent>
      {open ? (
        <NewAccountCard
          control={form.control}
          saved={account.data ?? null}
          hint={t('account.hint', { company: loan.companyName })}
        />
      ) : (
        <Banner message={failureText({ reason: 'payout-account-locked' })} />
      )}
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
