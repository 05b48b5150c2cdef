import { positionsInLoan, useList } from '@lepta/client';
import { Amount, Card, DividedList, Icon, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { mainFigureOf } from '@/features/portfolio/mainFigure';
import { portfolioStrings } from '@/features/portfolio/strings';
import { useMe } from '@/hooks';
import { loanDetailStrings } from './strings';

/** What the investor holds of an issued loan or has sold, however it was bought. */
export function MyPositionsCard({ loanId }: { loanId: string }): ReactNode {
  const t = useStrings(loanDetailStrings);
  const portfolio = useStrings(portfolioStrings);
  const { navigate } = useNavigation();
  const positions = useList(positionsInLoan(useMe().id, loanId)).data ?? [];
  if (positions.length === 0) return null;
  const newestFirst = [...positions].sort((one, other) => other.createdAt - one.createdAt);
  const allSold = positions.every(({ sale }) => sale);
  return (
    <Card testID="my-positions" title={t(allSold ? 'positions.allSold' : 'stake.title')} gap={4}>
      <DividedList>
        {newestFirst.map((position) => {
          const { id: positionId, sale, purchasedAt } = position;
          const { name, amount } = mainFigureOf(position);
          return (
            <ListRow
              key={positionId}
              title={portfolio(name)}
              caption={
                sale ? t('positions.sold', { date: sale.date }) : t('positions.held', { date: purchasedAt })
              }
              value={<Amount value={amount} />}
              trailing={<Icon name="chevron-right" color="faint" />}
              onPress={() => navigate('PositionDetail', { positionId })}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
