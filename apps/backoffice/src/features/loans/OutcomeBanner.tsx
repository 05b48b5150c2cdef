import { loanFileOf, useDocument } from '@lepta/client';
import type { Loan } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { loanStrings } from './strings';

/** Says how a loan ended, if it has. */
export function OutcomeBanner({
  loan: { id, rejectReason, cancelledBecause, servicing },
}: {
  loan: Loan;
}): ReactNode {
  const t = useStrings(loanStrings);
  const cancelReason = useDocument(loanFileOf(id)).data?.cancelReason;
  if (rejectReason) return <Banner tone="error" title={t('ended.rejected')} message={rejectReason} />;
  if (cancelReason) return <Banner tone="neutral" title={t('ended.staff')} message={cancelReason} />;
  if (cancelledBecause) return <Banner tone="neutral" message={t(`ended.${cancelledBecause}`)} />;
  if (servicing?.repaidAt)
    return <Banner tone="success" message={t('ended.repaid', { date: servicing.repaidAt })} />;
  if (!servicing?.defaultedAt) return null;
  return (
    <Banner
      tone="error"
      title={t('ended.default', { date: servicing.defaultedAt })}
      message={t(servicing.defaultPosted ? 'ended.byStaff' : 'ended.byCalendar')}
    />
  );
}
