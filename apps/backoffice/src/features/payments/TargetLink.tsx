import type { PaymentTarget } from '@lepta/domain';
import { Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { paymentsStrings } from './strings';

export function TargetLink({ target: { kind, id, name } }: { target: PaymentTarget }): ReactNode {
  const t = useStrings(paymentsStrings);
  if (kind === 'operator') return <Text>{t('target.operator')}</Text>;
  if (kind === 'tax') return <Text>{name}</Text>;
  return <Link to={kind === 'loan' ? ['Loan', { loanId: id }] : ['Client', { userId: id }]}>{name}</Link>;
}
