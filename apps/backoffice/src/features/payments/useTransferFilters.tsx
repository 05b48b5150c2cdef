import type { TransferFilters } from '@lepta/client';
import { transferKey } from '@lepta/domain';
import { Grid, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { DateFilter, SearchField, Select, useUrlDays } from '../../components';
import { useUrlChoice, useUrlText } from '../../hooks';
import { paymentsStrings } from './strings';

/** The search, status and dates of a list of payments or payouts, and the fields that set them. */
export function useTransferFilters<Status extends string>(
  statuses: readonly Status[],
  nameOf: (status: Status) => string,
): [TransferFilters<Status>, ReactNode] {
  const t = useStrings(paymentsStrings);
  const [text, setText] = useUrlText('q');
  const [status, setStatus] = useUrlChoice('status', statuses);
  const options = statuses.map((value) => ({ value, label: nameOf(value) }));
  const fields = (
    <>
      <SearchField label={t('search')} placeholder={t('searchBy')} value={text} onChange={setText} />
      <Grid minWidth={170} gap={12}>
        <Select label={t('state')} options={options} value={status} onChange={setStatus} />
        <DateFilter name="from" />
        <DateFilter name="to" />
      </Grid>
    </>
  );
  return [{ status, key: transferKey(text), ...useUrlDays() }, fields];
}
