import type { Instant } from '@lepta/domain';
import { Banner, Button, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { AccountFault } from '@/hooks';
import { myLoanStrings } from './strings';

interface PayoutFailedProps {
  loanId: string;
  fault: AccountFault;
  /** When the loan is cancelled. An excess waits for as long as it takes. */
  deadline?: Instant | null;
}

export function PayoutFailedBanner({ loanId, fault, deadline }: PayoutFailedProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  return (
    <Banner tone="error" {...fault}>
      {!!deadline && <Text>{t('correctBy', { deadline })}</Text>}
      <Button size="sm" title={t('correctAccount')} onPress={() => navigate('PayoutAccount', { loanId })} />
    </Banner>
  );
}
