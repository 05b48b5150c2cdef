import type { Loan } from '@lepta/domain';
import { commonStrings, Grid, Tile, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

export function TermTiles({ termMonths, rate }: Pick<Loan, 'termMonths' | 'rate'>): ReactNode {
  const t = useStrings(myLoanStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  return (
    <Grid>
      <Tile label={t('term')} value={common('shortMonths', { months: termMonths })} />
      <Tile label={t('rate')} value={rate === null ? '—' : format.percent(rate)} />
    </Grid>
  );
}
