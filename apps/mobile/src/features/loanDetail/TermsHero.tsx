import {
  isIssued,
  isOnSchedule,
  isRaising,
  leftToRaise,
  type Instant,
  type IssuedLoan,
  type PublishedLoan,
} from '@lepta/domain';
import { FigureTile, Grid, Hero, RatingBadge, Text, useStrings, useUnmaskedFormat } from '@lepta/ui';
import type { ReactNode } from 'react';
import { FundingProgress } from '@/features/loans/FundingProgress';
import { loanDetailStrings } from './strings';
import { useHeadline } from './useHeadline';

interface TermsHeroProps {
  loan: PublishedLoan;
  now: Instant;
}

function FundingFigures({ loan, now }: TermsHeroProps): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money, number } = useUnmaskedFormat();
  if (loan.status === 'funded') return <FundingProgress loan={loan} />;
  if (!isRaising(loan, now))
    return (
      <Grid>
        <FigureTile label={t('amount')} value={money(loan.amount)} />
        <FigureTile label={t('hero.wasRaised')} value={money(loan.raised)} />
      </Grid>
    );
  return (
    <>
      <FundingProgress loan={loan} />
      <Grid>
        <FigureTile label={t('hero.left')} value={money(leftToRaise(loan))} />
        <FigureTile label={t('hero.investors')} value={number(loan.investorsCount)} />
      </Grid>
    </>
  );
}

function DebtFigures({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const { money } = useUnmaskedFormat();
  const defaulted = loan.status === 'default';
  return (
    <>
      <Grid>
        <FigureTile label={t('amount')} value={money(loan.amount)} />
        <FigureTile
          label={t(defaulted ? 'hero.unpaid' : 'hero.outstanding')}
          value={money(loan.principalOutstanding)}
        />
      </Grid>
      <Text variant="caption" color="secondary">
        {t('hero.issued', { date: loan.issuedAt })}
        {isOnSchedule(loan) &&
          `\n${t('hero.installmentsLeft', { left: loan.servicing.standing.monthsLeft })}`}
        {defaulted && `\n${t('hero.recovered', { amount: loan.servicing.recovered })}`}
      </Text>
    </>
  );
}

/** A rating is given once, at publication, so it heads the page only while the loan goes as it was offered. */
export function OfferedRating({ loan, now }: TermsHeroProps): ReactNode {
  return !useHeadline(loan, now).tone && <RatingBadge rating={loan.rating} />;
}

export function TermsHero({ loan, now }: TermsHeroProps): ReactNode {
  const { note, ...headline } = useHeadline(loan, now);
  return (
    <Hero testID="loan-status" {...headline}>
      {isIssued(loan) ? <DebtFigures loan={loan} /> : <FundingFigures loan={loan} now={now} />}
      {!!note && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
    </Hero>
  );
}
