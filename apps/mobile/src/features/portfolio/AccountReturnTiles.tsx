import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ReturnTiles } from './ReturnTiles';
import { useActualReturn } from './useActualReturn';
import type { Portfolio } from './usePortfolio';

export function AccountReturnTiles({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { navigate } = useNavigation();
  const { rate, value, overdue } = portfolio;
  return (
    <ReturnTiles
      rate={rate}
      rateIs={rate !== null && value === 0 ? 'past' : 'forecast'}
      overdue={overdue}
      actual={useActualReturn(portfolio, 'allTime')}
      onOpenActual={() => navigate('Returns')}
    />
  );
}
