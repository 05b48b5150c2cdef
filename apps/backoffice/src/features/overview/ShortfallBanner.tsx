import { houseAccounts, useList } from '@lepta/client';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { overviewStrings } from './strings';

export function ShortfallBanner(): ReactNode {
  const t = useStrings(overviewStrings);
  const funds = useList(houseAccounts()).data?.find(({ id }) => id === 'operator')?.balance ?? 0;
  if (funds >= 0) return null;
  return <Banner tone="error" title={t('short.title', { amount: -funds })} message={t('short.message')} />;
}
