import { isRated, quoteTerms, stageOf, tariffOf, type RatedLoan } from '@lepta/domain';
import { QueryContent, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { CounterOfferCard } from '@/features/application/CounterOfferCard';
import { PayoutAccountCard } from '@/features/application/PayoutAccountCard';
import { applicationStrings } from '@/features/application/strings';
import { TermsDetails } from '@/features/application/TermsDetails';
import { TermsSummary } from '@/features/application/TermsSummary';
import { usePayoutAccount } from '@/features/application/usePayoutAccount';
import { MoneyButton, MoneySheet, useMoneyAction } from '@/features/money';
import { MyLoanGate } from '@/features/myLoan/MyLoanGate';
import { SavedAccountCard } from '@/features/wallet/BankAccountCards';
import { useAccountForm } from '@/features/wallet/useAccountForm';
import { useOperator } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

function Terms({ loan }: { loan: RatedLoan }): ReactNode {
  const t = useStrings(applicationStrings);
  const { goBack } = useNavigation();
  const accept = useMoneyAction('acceptTerms');
  const saved = usePayoutAccount(loan.id).data;
  const { form, discardDraft } = useAccountForm('payout-account');
  const start = form.handleSubmit((account) => accept.start({ loanId: loan.id, account }));
  const offered = stageOf(loan) === 'offered';
  return (
    <Screen
      title={t('terms.title')}
      footer={offered && <MoneyButton action={accept} title={t('terms.accept')} onPress={start} />}
    >
      {offered && <CounterOfferCard loan={loan} />}
      <QueryContent query={useOperator()}>
        {(operator) => <TermsSummary terms={quoteTerms(loan, tariffOf(operator))} />}
      </QueryContent>
      {offered ? <PayoutAccountCard loan={loan} form={form} /> : saved && <SavedAccountCard saved={saved} />}
      <MoneySheet
        action={accept}
        title={t('terms.accept')}
        quote={(quote) => <TermsDetails quote={quote} />}
        done={() => ({ title: t('terms.done'), hint: t('terms.doneHint') })}
        onDone={() => {
          discardDraft();
          goBack();
        }}
      />
    </Screen>
  );
}

export function TermsScreen({ route }: ScreenProps<'Terms'>): ReactNode {
  const t = useStrings(applicationStrings);
  return (
    <MyLoanGate title={t('terms.title')} loanId={route.params.loanId} that={isRated}>
      {(loan) => <Terms loan={loan} />}
    </MyLoanGate>
  );
}
