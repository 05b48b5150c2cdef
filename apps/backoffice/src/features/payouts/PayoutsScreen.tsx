import { closedWalletsWithMoney, payoutsWith, queuedPayouts, unpaidBatches, useCount } from '@lepta/client';
import { PAYOUT_STATUSES } from '@lepta/domain';
import { Badge, Card, Row, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Page, Queue, SectionTabs } from '../../components';
import { useTransferFilters } from '../payments/useTransferFilters';
import { BatchQueue } from './BatchQueue';
import { ClosedWallets } from './ClosedWallets';
import { CreateBatchButton } from './CreateBatchButton';
import { PayoutDetails } from './PayoutDetails';
import { PayoutFlags } from './PayoutFlags';
import { PayoutsTable } from './PayoutsTable';
import { payoutsStrings } from './strings';
import { usePayoutBlock } from './usePayoutBlock';
import { useProposedPayouts } from './useProposedPayouts';

function PayoutQueue(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, day } = useFormat();
  const proposed = useProposedPayouts();
  const blockOf = usePayoutBlock();
  return (
    <Queue
      label={t('view.queue')}
      list={queuedPayouts()}
      row={(payout) => ({
        title: payout.payee.name,
        caption: (
          <>
            <Text variant="caption" color="secondary">
              {t(`kind.${payout.origin ?? payout.kind}`)}
            </Text>
            <Row wrap gap={4}>
              {proposed.has(payout.id) && <Badge label={t('proposed.badge')} tone="info" />}
              <PayoutFlags payout={payout} block={blockOf(payout)} />
            </Row>
          </>
        ),
        value: money(payout.amount),
        valueCaption: day(payout.createdAt),
      })}
      empty={{ state: 'success', title: t('empty'), hint: t('emptyHint') }}
      decidedBy={['settlePayout', 'failPayout']}
      fate={({ status }) => ({
        message: t(`status.${status}`),
        record: ['Payouts', { view: 'all', status }],
      })}
    >
      {(payout) => (
        <Card title={t(`kind.${payout.origin ?? payout.kind}`)} gap={16}>
          <PayoutDetails payout={payout} />
        </Card>
      )}
    </Queue>
  );
}

function AllPayouts(): ReactNode {
  const t = useStrings(payoutsStrings);
  const [filters, fields] = useTransferFilters(PAYOUT_STATUSES, (status) => t(`status.${status}`));
  return (
    <PayoutsTable label={t('view.all')} list={payoutsWith(filters)} filters={fields} csvName="payouts" />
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
            count: useCount(unpaidBatches()).data,
            content: <BatchQueue />,
          },
          {
            value: 'closed',
            label: t('view.closed'),
            count: useCount(closedWalletsWithMoney()).data,
            content: <ClosedWallets />,
          },
          { value: 'all', label: t('view.all'), content: <AllPayouts /> },
        ]}
      />
    </Page>
  );
}
