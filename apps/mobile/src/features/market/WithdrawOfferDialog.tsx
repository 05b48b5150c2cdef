import { offerById, useDocument } from '@lepta/client';
import { shortCompanyName, type MarketOffer } from '@lepta/domain';
import { commonStrings, useFailureText, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { sellStrings } from './sellStrings';

export function WithdrawOfferDialog({
  offer,
  onClose,
}: {
  offer: MarketOffer;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(sellStrings);
  const common = useStrings(commonStrings);
  const failureText = useFailureText();
  const { status, withdrawnBecause, closedAt } = useDocument(offerById(offer.id)).data ?? offer;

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
      subtitle={shortCompanyName(offer.companyName)}
      message={message()}
      confirmTitle={t('withdraw')}
      cancelTitle={common(status === 'open' ? 'cancel' : 'close')}
      disabled={status !== 'open'}
      onClose={onClose}
    />
  );
}
