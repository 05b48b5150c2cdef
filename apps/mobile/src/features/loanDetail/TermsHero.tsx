import { isRaising, leftToRaise, type Instant, type PublishedLoan } from '@lepta/domain';
import {
  commonStrings,
  FigureTile,
  Grid,
  Hero,
  Text,
  type Translate,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { FundingProgress } from '@/features/loans/FundingProgress';
import { loanDetailStrings } from './strings';

function standing(t: Translate<typeof loanDetailStrings>, loan: PublishedLoan, now: Instant): string {
  if (loan.issuedAt) return t('hero.issued', { date: loan.issuedAt });
  if (isRaising(loan, now)) return t('hero.until', { deadline: loan.fundraisingEndsAt });
  if (loan.status === 'cancelled')
    return t(loan.cancelledBecause === 'deadline' ? 'hero.unfunded' : 'hero.cancelled');
  return t(loan.status === 'funded' ? 'hero.funded' : 'hero.expired');
}

export function TermsHero({ loan, now }: { loan: PublishedLoan; now: Instant }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const { money, number, percent } = useFormat();
  const term = common('months', { count: loan.termMonths });
  return (
    <Hero
      testID="loan-status"
      label={
        loan.status === 'fundraising' && !isRaising(loan, now)
          ? t('hero.closed')
          : common(`loanStatus.${loan.status}`)
      }
      value={percent(loan.rate)}
      caption={t('hero.caption', { term })}
    >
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
