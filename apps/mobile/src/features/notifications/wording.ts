import { shortCompanyName, type FeedEntry } from '@lepta/domain';
import type { commonStrings, Format, Translate } from '@lepta/ui';
import type { notificationStrings } from './strings';

type AnyNotice = FeedEntry['notice'];
type Say = Translate<typeof notificationStrings>;

export type Headline = AnyNotice['kind'] | 'repayment-short' | 'offer-partly-sold' | 'basket-empty';

export function headlineOf(notice: AnyNotice): Headline {
  if (notice.kind === 'offer-sold' && notice.left) return 'offer-partly-sold';
  if (notice.kind === 'basket-done' && notice.amount === 0) return 'basket-empty';
  return notice.kind === 'repayment-received' && notice.short > 0 ? 'repayment-short' : notice.kind;
}

const REPAYMENT_PARTS = ['paid', 'waiting', 'returned', 'short'] as const;

/** What follows from the news, a line each. */
export function consequencesOf(
  notice: AnyNotice,
  t: Say,
  { money }: Format,
  common: Translate<typeof commonStrings>,
): string[] {
  switch (notice.kind) {
    case 'withdrawal-failed':
      return [common(`withdrawalFailure.${notice.failure ?? 'other'}`)];
    case 'tax-residency-changed':
      return [t(notice.resident ? 'detail.resident' : 'detail.nonResident', { year: notice.year })];
    case 'basket-done':
      return notice.returned > 0 ? [t('detail.returned', { amount: money(notice.returned) })] : [];
    case 'standing-withdrawal-waits':
      return [t(`standingWait.${notice.because}`), t('detail.nextOn', { date: notice.nextOn })];
    case 'standing-withdrawal-stopped':
      return [t(`stopCause.${notice.because}`)];
    case 'cash-out-at-floor':
      return [t('cashOut.atFloor', { date: notice.lastDay })];
    case 'cash-out-ended':
      return [
        t(`stopCause.${notice.because}`),
        ...(notice.autoInvestOff ? [t('cashOut.autoInvestOff')] : []),
      ];
    case 'repayment-received':
      return REPAYMENT_PARTS.filter((part) => notice[part] > 0).map((part) =>
        t(`repayment.${part}`, { amount: money(notice[part]) }),
      );
    case 'arrears-reminder':
      return [
        t('detail.arrears', { days: notice.days, date: notice.date }),
        ...(notice.defaultOn ? [t('detail.defaultOn', { date: notice.defaultOn })] : []),
      ];
    case 'loan-repaid':
      return notice.lateCharge ? [t('detail.chargeLeft', { amount: money(notice.lateCharge) })] : [];
    case 'offer-sold':
      return notice.left ? [t('detail.leftOnOffer', { amount: money(notice.left) })] : [];
    case 'restructuring-offered':
      return [t('detail.acceptBy', { date: notice.lastDay })];
    case 'repayment-reversed':
    case 'loan-rescheduled':
    case 'loan-restructured':
    case 'loan-resumed':
    case 'collection-ended':
      return [t(`detail.${notice.kind}`)];
    default:
      return [];
  }
}

export function detailOf(notice: AnyNotice, t: Say, format: Format): string {
  if ('cause' in notice) return notice.cause;
  if (notice.kind === 'identifier-changed') return t('signIn.notYou');
  if (notice.kind === 'money-held') return t('signIn.until', { until: format.dateTime(notice.until) });
  if (notice.kind === 'other-platforms-asked') return t('detail.otherPlatforms', { year: notice.year });
  if (notice.kind === 'cash-out-at-floor') return format.percent(notice.pricePercent);
  if (notice.kind === 'cash-out-ended') return t('cashOut.sent', { amount: format.money(notice.amount) });
  if ('accountTail' in notice) return t('detail.account', { tail: notice.accountTail });
  if ('dueDate' in notice) return t('detail.due', { amount: notice.amount, dueDate: notice.dueDate });
  const subject = [
    'amount' in notice && format.money(notice.amount),
    'companyName' in notice && shortCompanyName(notice.companyName),
  ];
  return subject.filter(Boolean).join(' · ');
}
