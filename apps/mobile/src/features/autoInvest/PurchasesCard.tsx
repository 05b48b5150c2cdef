import { autoPurchasesOf, usePagedList } from '@lepta/client';
import { automaticPart, shortCompanyName, type Reservation } from '@lepta/domain';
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
import { useMe } from '@/hooks';
import { autoInvestStrings } from './strings';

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

export function PurchasesCard(): ReactNode {
  const t = useStrings(autoInvestStrings);
  const list = usePagedList(autoPurchasesOf(useMe().id));
  if (!list.data?.length) return null;
  return (
    <Card gap={4} testID="auto-purchases" title={t('purchases.title')}>
      <DividedList>
        {list.data.map((reservation) => (
          <PurchaseRow key={reservation.id} reservation={reservation} />
        ))}
      </DividedList>
      <ShowMoreButton list={list} />
    </Card>
  );
}
