import { daysOverdue, duesOf, lastDayOf, stateOn, type Loan, type LoanRecords } from '@lepta/domain';
import { commonStrings, FigureTile, Grid, Hero, ProgressBar, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks';
import { loanFieldStrings, loanStrings } from './strings';

export function DebtFigures({ records }: { records: LoanRecords }): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const common = useStrings(commonStrings);
  const { money } = useFormat();
  const today = useToday();
  const state = stateOn(records, today);
  const { arrears, next } = duesOf(state, records.calendar);
  const days = daysOverdue(records.loan, today);
  const { covered } = records.journal;
  const lateness =
    state.payBy && days > 0 && t('lateSince', { date: state.payBy, days: common('days', { count: days }) });
  const { prepayment } = state;
  const request =
    prepayment && t('prepaymentOpen', { amount: prepayment.amount, lastDay: lastDayOf(prepayment) });
  return (
    <Hero
      label={field('outstanding')}
      value={money(state.principalOutstanding)}
      caption={lateness || request || undefined}
      tone={state.status === 'default' ? 'error' : arrears > 0 ? 'warning' : undefined}
    >
      <Grid minWidth={150}>
        <FigureTile label={field('arrears')} value={money(arrears)} testID="arrears" />
        <FigureTile label={field('lateCharge')} value={money(state.lateCharge)} testID="late-charge" />
        {next && (
          <FigureTile
            label={t('nextBy', { date: next.payBy })}
            value={money(next.toPay)}
            testID="next-payment"
          />
        )}
        <FigureTile label={field('waiting')} value={money(state.waiting)} />
        <FigureTile label={field('payoff')} value={money(state.payoff)} testID="payoff" />
        {covered > 0 && <FigureTile label={t('covered')} value={money(covered)} testID="covered" />}
      </Grid>
    </Hero>
  );
}

export function RaiseFigures({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(loanStrings);
  const field = useStrings(loanFieldStrings);
  const format = useFormat();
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
