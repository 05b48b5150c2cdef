import {
  addDays,
  DEFAULT_AFTER_DAYS,
  duesOf,
  unpaidInstallments,
  type Day,
  type IssuedLoan,
} from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { scheduleStrings } from './strings';

export function ArrearsBanner({ loan, today }: { loan: IssuedLoan; today: Day }): ReactNode {
  const t = useStrings(scheduleStrings);
  const { nextDueDate, servicing } = loan;
  if (!nextDueDate || duesOf(loan, today).arrears === 0) return null;
  if (servicing.defaultedAt)
    return <Banner tone="error" message={t('defaulted', { date: servicing.defaultedAt })} />;
  return (
    <Banner
      tone="warning"
      message={t('defaultWarning', { date: addDays(nextDueDate, DEFAULT_AFTER_DAYS) })}
    />
  );
}

/** Says what the money on the loan's account will pay for. */
export function WaitingMoneyBanner({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(scheduleStrings);
  const { waiting } = loan.servicing;
  if (waiting === 0 || loan.status === 'repaid') return null;
  const reached = unpaidInstallments(loan).filter(({ covered }) => covered > 0);
  const count = reached.filter(({ toPay }) => toPay === 0).length;
  const partly = reached[count];
  const sentences = [count > 0 && t('waitingCovers', { count }), partly && t('waitingPart', partly)];
  return (
    <Banner
      testID="waiting-money"
      title={t('waiting', { amount: waiting })}
      message={sentences.filter(Boolean).join(' ') || t('waitingCounted')}
    />
  );
}
