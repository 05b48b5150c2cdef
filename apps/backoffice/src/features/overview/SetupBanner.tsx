import { operatorSettings, useDocument } from '@lepta/client';
import { Banner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useStaff } from '../../hooks';
import { overviewStrings } from './strings';

/** The next step on a new platform, until it has an account to take money on. */
export function SetupBanner(): ReactNode {
  const t = useStrings(overviewStrings);
  const staff = useStaff();
  const operator = useDocument(operatorSettings()).data;
  if (operator === undefined || operator?.bank) return null;
  return (
    <Banner
      icon="bank-outline"
      title={t('setup.title')}
      message={t(operator ? 'setup.account' : 'setup.details')}
    >
      {staff.mayCall(operator ? 'proposeBankDetails' : 'saveOperator') && (
        <Link to={['Settings']}>{t('setup.enter')}</Link>
      )}
    </Banner>
  );
}
