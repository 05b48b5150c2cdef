import { shortCompanyName, type Prospect, type Verdict } from '@lepta/domain';
import { ListRow, RatingBadge, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { autoInvestStrings } from './strings';

export function VerdictRow({ loan, amount, skip }: Prospect & Verdict): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { navigate } = useNavigation();
  const purchase = (
    <Text variant="caption" weight="semibold" color="success">
      {t('preview.buy', { amount })}
    </Text>
  );
  return (
    <ListRow
      testID="auto-verdict"
      leading={<RatingBadge rating={loan.rating} />}
      title={shortCompanyName(loan.companyName)}
      caption={skip ? t(`skip.${skip}`) : purchase}
      onPress={() => navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}
