import { autoPurchasesOf, usePagedList } from '@lepta/client';
import { shortCompanyName } from '@lepta/domain';
import {
  Amount,
  Card,
  DividedList,
  ListRow,
  RatingBadge,
  ShowMoreButton,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { autoInvestStrings } from './strings';

export function PurchasesCard(): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { day } = useFormat();
  const { navigate } = useNavigation();
  const list = usePagedList(autoPurchasesOf(useMe().id));
  if (!list.data?.length) return null;
  return (
    <Card gap={4} testID="auto-purchases" title={t('purchases.title')}>
      <DividedList>
        {list.data.map(({ id, loanId, rating, companyName, amount, status, createdAt }) => (
          <ListRow
            key={id}
            leading={<RatingBadge rating={rating} />}
            title={shortCompanyName(companyName)}
            caption={`${day(createdAt)} · ${t(`purchases.${status}`)}`}
            valueCaption={<Amount value={amount} />}
            trailing={false}
            onPress={() => navigate('LoanDetail', { loanId })}
          />
        ))}
      </DividedList>
      <ShowMoreButton list={list} />
    </Card>
  );
}
