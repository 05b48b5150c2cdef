import { payoutsWith, pendingBatches, queuedPayouts, useCount } from '@lepta/client';
import { PAYOUT_STATUSES } from '@lepta/domain';
import { Badge, Card, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue, SectionTabs, Select } from '../../components';
import { useUrlChoice } from '../../hooks';
import { BatchQueue } from './BatchQueue';
import { CreateBatchButton } from './CreateBatchButton';
import { PayoutDetails } from './PayoutDetails';
import { PayoutsTable } from './PayoutsTable';
import { payoutsStrings } from './strings';

function PayoutQueue(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, day } = useFormat();
  return (
    <Queue
      label={t('view.queue')}
      list={queuedPayouts()}
      row={({ payee, kind, amount, accountIsNew, createdAt }) => ({
        title: payee.name,
        caption: t(`kind.${kind}`),
        value: money(amount),
        valueCaption: accountIsNew ? (
          <Badge label={t('newAccount')} tone="warning" icon="flag-outline" />
        ) : (
          day(createdAt)
        ),
      })}
      empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
    >
      {(payout) => (
        <Card title={t(`kind.${payout.kind}`)} gap={16}>
          <PayoutDetails payout={payout} />
        </Card>
      )}
    </Queue>
  );
}

function AllPayouts(): ReactNode {
  const t = useStrings(payoutsStrings);
  const [status, setStatus] = useUrlChoice('status', PAYOUT_STATUSES);
  const options = PAYOUT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <PayoutsTable
      label={t('view.all')}
      list={payoutsWith(status)}
      filters={
        <Row>
          <Select label={t('state')} options={options} value={status} onChange={setStatus} />
        </Row>
      }
      csvName="payouts"
    />
  );
}

export function PayoutsScreen(): ReactNode {
  const t = useStrings(payoutsStrings);
  return (
    <Page subtitle={t('subtitle')} actions={<CreateBatchButton />}>
      <SectionTabs
        views={[
          {
            value: 'queue',
            label: t('view.queue'),
            count: useCount(queuedPayouts()).data,
            content: <PayoutQueue />,
          },
          {
            value: 'batches',
            label: t('view.batches'),
            count: useCount(pendingBatches()).data,
            content: <BatchQueue />,
          },
          { value: 'all', label: t('view.all'), content: <AllPayouts /> },
        ]}
      />
    </Page>
  );
}
