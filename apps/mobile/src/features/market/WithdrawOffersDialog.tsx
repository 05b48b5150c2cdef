import { useCommand } from '@lepta/client';
import type { MarketOffer } from '@lepta/domain';
import {
  Button,
  commonStrings,
  FailureBanner,
  Sheet,
  Stack,
  StateMessage,
  Text,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { OffersCoverage } from './Coverage';
import { myOffersStrings } from './myOffersStrings';
import { useOutcomeNote } from './useOutcomeNote';

export interface OffersChangeProps {
  offerIds: string[];
  /** Those of them that are still open, as they stand now. */
  open: MarketOffer[];
  onClose: (done: boolean) => void;
}

export function WithdrawOffersDialog({ offerIds, open, onClose }: OffersChangeProps): ReactNode {
  const t = useStrings(myOffersStrings);
  const common = useStrings(commonStrings);
  const noteOn = useOutcomeNote();
  const { mutate, data: outcome, isPending, error } = useCommand('withdrawOffers');
  // The offers leave the list before the answer comes, and that is no news to whoever withdrew them.
  const [sent, setSent] = useState<MarketOffer[] | null>(null);
  const covered = sent ?? open;
  const close = (): unknown => isPending || onClose(!!outcome);

  function withdraw(): void {
    setSent(covered);
    mutate({ offerIds });
  }

  const footer = outcome ? (
    <Button title={common('done')} onPress={close} />
  ) : (
    <Button title={t('withdraw')} loading={isPending} disabled={covered.length === 0} onPress={withdraw} />
  );
  const count = outcome?.changed.length ?? 0;
  return (
    <Sheet visible title={t('withdrawal')} onClose={close} footer={footer}>
      {outcome ? (
        <Stack role="status">
          <StateMessage
            {...(count > 0 ? { state: 'success' } : { icon: 'tag-off-outline' })}
            title={count > 0 ? t('withdrawn', { count }) : t('noneWithdrawn')}
            hint={noteOn(outcome, t('withdrawHint'))}
          />
        </Stack>
      ) : (
        <>
          <OffersCoverage asked={offerIds.length} open={covered} />
          {covered.length > 0 && <Text color="secondary">{t('withdrawHint')}</Text>}
          <FailureBanner error={error} />
        </>
      )}
    </Sheet>
  );
}
