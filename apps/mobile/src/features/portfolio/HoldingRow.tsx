import { positionResult, shortCompanyName, type Position, type Reservation } from '@lepta/domain';
import { Amount, Badge, ListRow, RatingBadge, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PositionBadge } from './PositionBadge';
import { RestructuredBadge } from './RestructuredBadge';
import { portfolioStrings } from './strings';
import { useIsLate } from './useIsLate';

/** Its figure is what is still lent or, once a position has ended, what it earned. */
export function HoldingRow({ holding }: { holding: Position | Reservation }): ReactNode {
  const t = useStrings(portfolioStrings);
  const { navigate } = useNavigation();
  const isLate = useIsLate();
  const row = {
    testID: 'holding-row',
    title: shortCompanyName(holding.companyName),
    leading: <RatingBadge rating={holding.rating} />,
    trailing: false,
  };
  if ('amount' in holding) {
    return (
      <ListRow
        {...row}
        caption={<Badge tone="info" label={t('group.reserved')} />}
        valueCaption={<Amount value={holding.amount} />}
        onPress={() => navigate('LoanDetail', { loanId: holding.loanId })}
      />
    );
  }

  const ended = holding.status === 'repaid' || holding.status === 'sold';
  return (
    <ListRow
      {...row}
      caption={
        holding.group === 'active' && !holding.offer && !isLate(holding) ? (
          t('perYear', { rate: holding.rate })
        ) : (
          <PositionBadge {...holding} />
        )
      }
      valueCaption={
        <Amount signed={ended} value={ended ? positionResult(holding).net : holding.principalOutstanding} />
      }
      footer={holding.restructured && <RestructuredBadge />}
      onPress={() => navigate('PositionDetail', { positionId: holding.id })}
    />
  );
}
