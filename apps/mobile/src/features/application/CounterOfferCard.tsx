import { loanFileOf, useDocument } from '@lepta/client';
import type { Loan, LoanFile } from '@lepta/domain';
import { Card, FigureTile, Grid, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationStrings } from './strings';

/** What was asked beside what staff offer, if the two differ. */
export function CounterOfferCard({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationStrings);
  const { money } = useFormat();
  const asked = useDocument(loanFileOf(loan.id)).data?.asked ?? loan;
  const [isSmaller, isOtherTerm] = [loan.amount !== asked.amount, loan.termMonths !== asked.termMonths];
  if (!isSmaller && !isOtherTerm) return null;

  const change = isOtherTerm ? 'term' : 'amount';
  const figures = ({ amount, termMonths }: LoanFile['asked']): Record<'value' | 'caption', string> => ({
    value: money(amount),
    caption: t('counter.months', { count: termMonths }),
  });
  return (
    <Card testID="counter-offer" title={t(`counter.${isSmaller && isOtherTerm ? 'both' : change}`)}>
      <Grid>
        <FigureTile label={t('counter.asked')} color="secondary" {...figures(asked)} />
        <FigureTile label={t('counter.offered')} color="primary" {...figures(loan)} />
      </Grid>
    </Card>
  );
}
