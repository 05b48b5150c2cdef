import { StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useOpenTab } from '@/hooks';
import { positionStrings } from './strings';

export function MissingPositionCard(): ReactNode {
  const t = useStrings(positionStrings);
  const openTab = useOpenTab();
  return (
    <StateCard
      icon="briefcase-search-outline"
      title={t('missing.title')}
      hint={t('missing.hint')}
      action={{ title: t('missing.action'), onPress: () => openTab('Portfolio') }}
    />
  );
}
