import { bankPayments, unmatchedPayments, useCount } from '@lepta/client';
import { PAYMENT_STATUSES } from '@lepta/domain';
import { Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, PagedTable, SectionTabs, Select } from '../../components';
import { useUrlChoice } from '../../hooks';
import { usePaymentColumns } from './columns';
import { PaymentForm } from './PaymentForm';
import { paymentsStrings } from './strings';
import { UnmatchedQueue } from './UnmatchedQueue';

function AllPayments(): ReactNode {
  const t = useStrings(paymentsStrings);
  const [status, setStatus] = useUrlChoice('status', PAYMENT_STATUSES);
  const options = PAYMENT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <PagedTable
      label={t('view.all')}
      list={bankPayments(status)}
      columns={usePaymentColumns()}
      filters={
        <Row>
          <Select label={t('state')} options={options} value={status} onChange={setStatus} />
        </Row>
      }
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
