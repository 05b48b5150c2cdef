import {
  isIssued,
  isOnSchedule,
  isRaising,
  leftToRaise,
  type Instant,
  type IssuedLoan,
  type PublishedLoan,
} from '@lepta/domain';
import {
  commonStrings,
  FigureTile,
  Grid,
  Hero,
  Text,
  type Translate,
  useUnmaskedFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { FundingProgress } from '@/features/loans/FundingProgress';
import { RestructuredBadge } from '@/features/portfolio/RestructuredBadge';
import { loanDetailStrings } from './strings';

function sinceIssue(t: Translate<typeof loanDetailStrings>, loan: IssuedLoan): string {
  const {
    standing: { monthsLeft },
    collectionEndedAt,
  } = loan.servicing;
  const lines = [t('hero.issued', { date: loan.issuedAt })];
  if (isOnSchedule(loan)) lines.push(t('hero.installmentsLeft', { left: monthsLeft }));
  if (loan.status === 'default' && collectionEndedAt)
    lines.push(t('hero.collectionEnded', { date: collectionEndedAt }));
  return lines.join('\n');
}

function standing(t: Translate<typeof loanDetailStrings>, loan: PublishedLoan, now: Instant): string {
  if (isIssued(loan)) return sinceIssue(t, loan);
  if (isRaising(loan, now)) return t('hero.until', { deadline: loan.fundraisingEndsAt });
  if (loan.status === 'cancelled')
    return t(loan.cancelledBecause === 'deadline' ? 'hero.unfunded' : 'hero.cancelled');
  return t(loan.status === 'funded' ? 'hero.funded' : 'hero.expired');
}

export function TermsHero({ loan, now }: { loan: PublishedLoan; now: Instant }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { money, number, percent } = useUnmaskedFormat();
  const term = common('months', { count: loan.termMonths });
  const { scheduleVersion = 1, restructured = false } = loan.servicing?.standing ?? {};
  return (
    <Hero
      testID="loan-status"
      label={
        loan.status === 'fundraising' && !isRaising(loan, now)
          ? t('hero.closed')
          : common(`loanStatus.${loan.status}`)
      }
      value={percent(loan.rate)}
      caption={t(scheduleVersion > 1 ? 'hero.captionRescheduled' : 'hero.caption', { term })}
    >
      {restructured && <RestructuredBadge />}
      {loan.issuedAt ? (
        <Grid>
          <FigureTile label={t('amount')} value={money(loan.amount)} />
          <FigureTile label={t('hero.outstanding')} value={money(loan.principalOutstanding)} />
        </Grid>
      ) : (
        <FundingProgress loan={loan} />
      )}
      {isRaising(loan, now) && (
        <Grid>
          <FigureTile label={t('hero.left')} value={money(leftToRaise(loan))} />
          <FigureTile label={t('hero.investors')} value={number(loan.investorsCount)} />
        </Grid>
      )}
      <Text variant="caption" color="secondary">
        {standing(t, loan, now)}
      </Text>
    </Hero>
  );
}
