import {
  addDays,
  daysOverdue,
  DEFAULT_AFTER_DAYS,
  isIssued,
  isRaising,
  moscowDay,
  type Instant,
  type PublishedLoan,
} from '@lepta/domain';
import { commonStrings, type HeroTone, useFormat, useStrings } from '@lepta/ui';
import { portfolioStrings } from '@/features/portfolio/strings';
import { loanDetailStrings } from './strings';

interface Headline {
  label: string;
  value: string;
  caption: string;
  tone?: HeroTone;
  /** Stands under the figures. */
  note?: string;
}

/** The rate leads only while the loan goes as it was offered. Otherwise, what has become of it does. */
export function useHeadline(loan: PublishedLoan, now: Instant): Headline {
  const t = useStrings(loanDetailStrings);
  const common = useStrings(commonStrings);
  const portfolio = useStrings(portfolioStrings);
  const { percent } = useFormat();
  const status = common(`loanStatus.${loan.status}`);
  const term = common('months', { count: loan.termMonths });
  const rate = { label: status, value: percent(loan.rate), caption: t('hero.caption', { term }) };
  const fate = (tone: HeroTone, ...sentences: string[]): Headline => ({
    label: t('hero.status'),
    value: status,
    caption: sentences.join(' '),
    tone,
  });

  if (isRaising(loan, now)) return { ...rate, note: t('hero.until', { deadline: loan.fundraisingEndsAt }) };
  if (loan.status === 'fundraising')
    return { ...fate('neutral', t('hero.expired')), value: t('hero.closed') };
  if (loan.status === 'funded') return { ...rate, note: t('hero.funded') };
  if (!isIssued(loan))
    return fate('neutral', t(loan.cancelledBecause === 'deadline' ? 'hero.unfunded' : 'hero.cancelled'));

  const { standing, payBy, defaultedAt, collectionEndedAt, repaidAt } = loan.servicing;
  if (repaidAt) return fate('neutral', t('hero.repaid', { date: repaidAt }));
  if (defaultedAt)
    return fate(
      'error',
      t('hero.defaulted', { date: defaultedAt }),
      collectionEndedAt ? t('hero.collectionEnded', { date: collectionEndedAt }) : t('hero.collecting'),
    );
  if (loan.status === 'overdue' && payBy)
    return fate(
      'warning',
      t('hero.overdue', { days: common('days', { count: daysOverdue(loan, moscowDay(now)) }) }),
      t('hero.defaultsOn', { date: addDays(payBy, DEFAULT_AFTER_DAYS) }),
    );
  if (standing.restructured)
    return { ...fate('warning', t('hero.restructured')), value: portfolio('restructured') };
  return standing.scheduleVersion > 1 ? { ...rate, caption: t('hero.captionRescheduled', { term }) } : rate;
}
