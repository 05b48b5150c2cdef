import { automaticPart, shortCompanyName, type Position, type Reservation } from '@lepta/domain';
import {
  Amount,
  Card,
  DividedList,
  ListRow,
  RatingBadge,
  ShowMoreButton,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { autoInvestStrings } from './strings';
import { usePurchases } from './usePurchases';

function PurchaseRow({ reservation }: { reservation: Reservation }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { day } = useFormat();
  const { navigate } = useNavigation();
  const { loanId, rating, companyName, addedByHand, status, createdAt } = reservation;
  return (
    <ListRow
      leading={<RatingBadge rating={rating} />}
      title={shortCompanyName(companyName)}
      caption={`${day(createdAt)} · ${t(`purchases.${status}`)}`}
      valueCaption={<Amount value={automaticPart(reservation)} />}
      footer={
        !!addedByHand && (
          <Text variant="caption" color="faint">
            {t('purchases.byHand', { amount: addedByHand })}
          </Text>
        )
      }
      trailing={false}
      onPress={() => navigate('LoanDetail', { loanId })}
    />
  );
}

function MarketPurchaseRow({ position }: { position: Position }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { day } = useFormat();
  const { navigate } = useNavigation();
  return (
    <ListRow
      leading={<RatingBadge rating={position.rating} />}
      title={shortCompanyName(position.companyName)}
      caption={`${day(position.createdAt)} · ${t('purchases.onMarket')}`}
      valueCaption={<Amount value={position.purchasePrice} />}
      trailing={false}
      onPress={() => navigate('PositionDetail', { positionId: position.id })}
    />
  );
}

export function PurchasesCard(): ReactNode {
  const t = useStrings(autoInvestStrings);
  const list = usePurchases();
  if (list.purchases.length === 0) return null;
  return (
    <Card gap={4} testID="auto-purchases" title={t('purchases.title')}>
      <DividedList>
        {list.purchases.map((each) =>
          'purchasePrice' in each ? (
            <MarketPurchaseRow key={each.id} position={each} />
          ) : (
            <PurchaseRow key={each.id} reservation={each} />
          ),
        )}
      </DividedList>
      <ShowMoreButton list={list} />
    </Card>
  );
}
