import { useCommand } from '@lepta/client';
import type { MarketOffer } from '@lepta/domain';
import { ConfirmDialog, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { sellStrings } from './sellStrings';

export function WithdrawOfferDialog({
  offer,
  onClose,
}: {
  offer: MarketOffer;
  onClose: () => void;
}): ReactNode {
  const t = useStrings(sellStrings);
  const withdraw = useCommand('withdrawOffer');
  return (
    <ConfirmDialog
      visible
      title={t('withdrawTitle')}
      subtitle={offer.companyName}
      message={t('withdrawHint')}
      confirmTitle={t('withdraw')}
      loading={withdraw.isPending}
      error={withdraw.error}
      onConfirm={() => withdraw.mutate({ offerId: offer.id }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
