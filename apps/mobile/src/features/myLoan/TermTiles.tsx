import type { Loan } from '@lepta/domain';
import { commonStrings, FigureTile, Grid, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

export function TermTiles({ termMonths, rate }: Pick<Loan, 'termMonths' | 'rate'>): ReactNode {
  const t = useStrings(myLoanStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <Grid>
      <FigureTile label={t('term')} value={common('shortMonths', { months: termMonths })} />
      <FigureTile label={t('rate')} value={rate === null ? '—' : format.percent(rate)} />
    </Grid>
  );
}
