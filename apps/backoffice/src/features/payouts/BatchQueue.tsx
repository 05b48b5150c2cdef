import { payoutBatches, payoutsOfBatch } from '@lepta/client';
import type { PayoutBatch } from '@lepta/domain';
import { Badge, Card, Row, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, downloadBase64, listed, Queue } from '../../components';
import { PayoutsTable } from './PayoutsTable';
import { payoutsStrings } from './strings';

const TONES = { approved: 'warning', exported: 'info', finished: 'success', declined: 'neutral' } as const;

function stageOf({ status, unpaid, exportedAt }: PayoutBatch): keyof typeof TONES {
  if (status !== 'approved') return 'declined';
  if (unpaid === 0) return 'finished';
  return exportedAt ? 'exported' : 'approved';
}

function BatchBadge({ batch }: { batch: PayoutBatch }): ReactNode {
  const t = useStrings(payoutsStrings);
  const stage = stageOf(batch);
  return <Badge label={t(`batch.status.${stage}`)} tone={TONES[stage]} />;
}

function BatchDetail({ batch }: { batch: PayoutBatch }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { dateTime } = useFormat();
  const { id: batchId, number, count, total, unpaid, status, exportedAt } = batch;
  const name = t('batch.name', { number });
  const size = t('batch.size', { count, total });
  const left = unpaid > 0 && unpaid < count && t('batch.left', { unpaid, all: count });
  const subject = listed(name, left || size);
  return (
    <>
      <Card
        title={name}
        subtitle={`${batch.proposedByName} · ${dateTime(batch.createdAt)}`}
        action={<BatchBadge batch={batch} />}
      >
        <Text variant="heading">{size}</Text>
        {status === 'declined' && <Text color="secondary">{t('batch.declined')}</Text>}
        {stageOf(batch) === 'finished' && <Text color="secondary">{t('batch.finished')}</Text>}
        {!!left && <Text color="secondary">{left}</Text>}
        {unpaid > 0 && (
          <Row>
            <CommandButton
              command="exportBatch"
              title={t('batch.export')}
              icon="download-outline"
              variant={exportedAt ? 'outline' : 'filled'}
              message={exportedAt ? t('batch.exportAgain', { when: exportedAt }) : t('batch.exportMessage')}
              subject={subject}
              input={() => ({ batchId })}
              onDone={(file) => downloadBase64(file, 'text/plain;charset=windows-1251')}
            />
          </Row>
        )}
      </Card>
      {status !== 'declined' && (
        <PayoutsTable
          narrow
          label={t('batch.payouts')}
          list={payoutsOfBatch(batchId)}
          csvName={`batch-${number}`}
        />
      )}
    </>
  );
}

export function BatchQueue(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, day } = useFormat();
  return (
    <Queue
      label={t('view.batches')}
      list={payoutBatches()}
      row={(batch) => ({
        title: t('batch.name', { number: batch.number }),
        caption: <BatchBadge batch={batch} />,
        value: money(batch.total),
        valueCaption: day(batch.createdAt),
      })}
      empty={{ title: t('batch.empty'), hint: t('batch.emptyHint') }}
    >
      {(batch) => <BatchDetail batch={batch} />}
    </Queue>
  );
}
