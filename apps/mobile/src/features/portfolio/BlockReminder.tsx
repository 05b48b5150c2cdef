import { hasBlocked } from '@lepta/domain';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { exposureStrings } from './exposureStrings';

/** Stands before a purchase by hand, and draws nothing unless the investor has blocked the borrower. */
export function BlockReminder({ businessId }: { businessId: string }): ReactNode {
  const t = useStrings(exposureStrings);
  const wallet = useWallet().data;
  if (!wallet || !hasBlocked(wallet, businessId)) return null;
  return <Banner testID="block-reminder" tone="warning" icon="cancel" message={t('block.reminder')} />;
}
