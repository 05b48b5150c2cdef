import { ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWallet } from '@/hooks';
import { exposureStrings } from './exposureStrings';

/** Counts the blocked borrowers, and leads to their list. */
export function BlockedBorrowersRow(): ReactNode {
  const t = useStrings(exposureStrings);
  const { navigate } = useNavigation();
  const wallet = useWallet().data;
  const count = wallet?.blockedBusinessIds?.length;
  return (
    <ListRow
      icon="cancel"
      title={t('blocked.title')}
      caption={wallet !== undefined && (count ? t('blocked.count', { count }) : t('blocked.nobody'))}
      onPress={() => navigate('BlockedBorrowers')}
    />
  );
}
