import { Button, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useGo, useStaff } from '../../hooks';
import { auditStrings } from './strings';

/** Leads to what staff did about one record, for those who may read the trail. */
export function AuditTrailButton({ subject }: { subject: string }): ReactNode {
  const t = useStrings(auditStrings);
  const go = useGo();
  if (!useStaff().holds('compliance')) return null;
  return (
    <Button
      variant="tinted"
      icon="history"
      title={t('open')}
      onPress={() => go(['AuditTrail', { subject }])}
    />
  );
}
