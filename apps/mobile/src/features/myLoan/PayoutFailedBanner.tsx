import type { Instant } from '@lepta/domain';
import { Banner, Button, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { myLoanStrings } from './strings';

interface PayoutFailedProps {
  loanId: string;
  cause: string;
  /** When the loan is cancelled. An excess waits for as long as it takes. */
  deadline?: Instant | null;
}

export function PayoutFailedBanner({ loanId, cause, deadline }: PayoutFailedProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const { navigate } = useNavigation();
  return (
    <Banner tone="error" title={t('payoutFailed')} message={cause}>
      {!!deadline && <Text>{t('correctBy', { deadline })}</Text>}
      <Button size="sm" title={t('correctAccount')} onPress={() => navigate('PayoutAccount', { loanId })} />
    </Banner>
  );
}
