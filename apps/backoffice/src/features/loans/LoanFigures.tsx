import { useLoanRecords } from '@lepta/client';
import { daysOverdue, duesOf, isIssued, stateOn, type Loan } from '@lepta/domain';
import { commonStrings, FigureTile, Grid, Hero, ProgressBar, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { loanFieldStrings, loanStrings } from './strings';

export function LoanFigures({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const today = useToday();
  const records = useLoanRecords(isIssued(loan) ? loan : null).data;

  if (isIssued(loan)) {
    if (!records) return null;
    const state = stateOn(records, today);
    const days = daysOverdue(loan, today);
    return (
      <Hero label={field('outstanding')} value={format.money(loan.principalOutstanding)}>
        <Grid minWidth={180}>
          <FigureTile
            label={days > 0 ? `${t('arrears')} · ${common('days', { count: days })}` : t('arrears')}
            value={format.money(duesOf(state, records.calendar).arrears)}
          />
          <FigureTile label={t('waiting')} value={format.money(loan.servicing.waiting)} />
          <FigureTile label={t('payoff')} value={format.money(state.payoff)} />
        </Grid>
      </Hero>
    );
  }
  if (loan.fundraisingEndsAt === null) return null;
  return (
    <Hero label={field('raised')} value={format.money(loan.raised)}>
      <ProgressBar label={field('raised')} value={loan.raised} max={loan.amount} />
      <Grid minWidth={180}>
        {loan.status === 'fundraising' && (
          <FigureTile label={t('toRaise')} value={format.money(loan.amount - loan.raised)} />
        )}
        <FigureTile label={t('investors')} value={format.number(loan.investorsCount)} />
        <FigureTile
          label={field(loan.fundedAt ? 'fundedAt' : 'deadline')}
          value={format.dateTime(loan.fundedAt ?? loan.fundraisingEndsAt)}
        />
      </Grid>
    </Hero>
  );
}
