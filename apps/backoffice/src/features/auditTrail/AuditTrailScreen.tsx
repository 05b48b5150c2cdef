import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page } from '../../components';
import { AuditFilterFields, useAuditFilters } from './AuditFilterFields';
import { AuditTable } from './AuditTable';
import { auditStrings } from './strings';

export function AuditTrailScreen(): ReactNode {
  const t = useStrings(auditStrings);
  const matching = useAuditFilters();
  return (
    <Page subtitle={t('subtitle')}>
      <AuditTable label={t('subtitle')} matching={matching} filters={<AuditFilterFields />} />
    </Page>
  );
}
