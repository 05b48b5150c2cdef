import { isIssued, stageOf, type Loan, type LoanStatus } from '@lepta/domain';
import { Button, commonStrings, Hero, useFormat, useStrings, type HeroTone } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOpenTab } from '@/hooks';
import { myLoanStrings } from './strings';
import { TermTiles } from './TermTiles';

const TONES: Partial<Record<LoanStatus, HeroTone>> = {
  overdue: 'warning',
  default: 'error',
  rejected: 'neutral',
  cancelled: 'neutral',
  repaid: 'neutral',
};

export function LoanHero({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(myLoanStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const params = { loanId: loan.id };
  return (
    <Hero
      testID="my-loan"
      label={common(`loanStatus.${loan.status}`)}
      value={format.money(loan.amount)}
      tone={TONES[loan.status]}
    >
      <TermTiles termMonths={loan.termMonths} rate={loan.rate} />
      {stageOf(loan) === 'offered' && (
        <Button title={t('seeTerms')} onPress={() => navigate('Terms', params)} />
      )}
      {isIssued(loan) && <Button title={t('seeSchedule')} onPress={() => openTab('Schedule', params)} />}
    </Hero>
  );
}
