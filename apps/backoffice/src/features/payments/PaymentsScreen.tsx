import { bankPayments, unmatchedPayments, useCount } from '@lepta/client';
import { PAYMENT_STATUSES } from '@lepta/domain';
import { useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, PagedTable, SectionTabs } from '../../components';
import { usePaymentColumns } from './columns';
import { PaymentForm } from './PaymentForm';
import { paymentsStrings } from './strings';
import { UnmatchedQueue } from './UnmatchedQueue';
import { useTransferFilters } from './useTransferFilters';

function AllPayments(): ReactNode {
  const t = useStrings(paymentsStrings);
  const [filters, fields] = useTransferFilters(PAYMENT_STATUSES, (status) => t(`status.${status}`));
  return (
    <PagedTable
      label={t('view.all')}
      list={bankPayments(filters)}
      columns={usePaymentColumns()}
      filters={fields}
      csvName="payments"
    />
  );
}

export function PaymentsScreen(): ReactNode {
  const t = useStrings(paymentsStrings);
  return (
    <Page
      subtitle={t('subtitle')}
      actions={<PaymentForm title={t('entry.title')} variant="tinted" icon="plus" />}
    >
      <SectionTabs
        views={[
          {
            value: 'unmatched',
            label: t('view.unmatched'),
            count: useCount(unmatchedPayments()).data,
            content: <UnmatchedQueue />,
          },
          { value: 'all', label: t('view.all'), content: <AllPayments /> },
        ]}
      />
    </Page>
  );
}
