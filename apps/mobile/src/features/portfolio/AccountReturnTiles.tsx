import { useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReturnTiles } from './ReturnTiles';
import { portfolioStrings } from './strings';
import { useActualReturn } from './useActualReturn';
import type { Portfolio } from './usePortfolio';

export function AccountReturnTiles({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const t = useStrings(portfolioStrings);
  const { navigate } = useNavigation();
  const { rate, value, overdue } = portfolio;
  return (
    <ReturnTiles
      rate={rate}
      rateIs={rate !== null && value === 0 ? 'past' : 'forecast'}
      overdue={overdue}
      actual={useActualReturn(portfolio, 'allTime')}
      rateCaption={t('actual.perYear')}
      onOpenActual={() => navigate('Returns')}
    />
  );
}
