import { offerById, useDocument } from '@lepta/client';
import { shortCompanyName, type MarketOffer } from '@lepta/domain';
import { commonStrings, useFailureText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { OffersCoverage } from './Coverage';
import { sellStrings } from './sellStrings';

export function WithdrawOfferDialog({
  offer,
  onClose,
  onDone,
}: {
  offer: MarketOffer;
  onClose: () => void;
  onDone: () => void;
}): ReactNode {
  const t = useStrings(sellStrings);
  const common = useStrings(commonStrings);
  const failureText = useFailureText();
  const latest = useDocument(offerById(offer.id)).data ?? offer;
  const { status, withdrawnBecause, closedAt } = latest;

  function message(): string {
    if (withdrawnBecause && closedAt) return t(`because.${withdrawnBecause}`, { date: closedAt });
    return status === 'sold' ? failureText({ reason: 'offer-sold' }) : t('withdrawHint');
  }

  return (
    <CommandDialog
      visible
      command="withdrawOffer"
      input={{ offerId: offer.id }}
      title={t('withdrawTitle')}
      subtitle={status === 'open' ? undefined : shortCompanyName(offer.companyName)}
      message={message()}
      confirmTitle={t('withdraw')}
      cancelTitle={common(status === 'open' ? 'cancel' : 'close')}
      disabled={status !== 'open'}
      onClose={onClose}
      onDone={onDone}
    >
      {status === 'open' && <OffersCoverage asked={1} open={[latest]} />}
    </CommandDialog>
  );
}
