import { allStaff, useList, type AuditFilters } from '@lepta/client';
import { Chip, Grid, Row, useLanguage, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { DateFilter, Select, useUrlDays } from '../../components';
import { useUrlText } from '../../hooks';
import { ACTIONS } from './actions';
import { auditStrings } from './strings';

export const useAuditFilters = (): AuditFilters => ({
  staffId: useUrlText('staff')[0],
  command: useUrlText('action')[0],
  subject: useUrlText('subject')[0],
  ...useUrlDays(),
});

export function AuditFilterFields(): ReactNode {
  const t = useStrings(auditStrings);
  const language = useLanguage();
  const [staffId, setStaffId] = useUrlText('staff');
  const [action, setAction] = useUrlText('action');
  const [subject, setSubject] = useUrlText('subject');
  const staff = useList(allStaff()).data ?? [];
  return (
    <>
      {!!subject && (
        <Row>
          <Chip selected icon="close" label={t('oneSubject')} onPress={() => setSubject(null)} />
        </Row>
      )}
      <Grid minWidth={170} gap={12}>
        <Select
          label={t('action')}
          options={Object.entries(ACTIONS).map(([value, wording]) => ({ value, label: wording[language] }))}
          value={action}
          onChange={setAction}
        />
        <Select
          label={t('who')}
          options={staff.map(({ id, name }) => ({ value: id, label: name }))}
          value={staffId}
          onChange={setStaffId}
        />
        <DateFilter name="from" />
        <DateFilter name="to" />
      </Grid>
    </>
  );
}
