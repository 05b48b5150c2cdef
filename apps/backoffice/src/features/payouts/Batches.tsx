import { payoutBatches, payoutsOfBatch } from '@lepta/client';
import type { PayoutBatch } from '@lepta/domain';
import { Badge, Banner, Card, Row, Text, useFailureText, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, download, Queue } from '../../components';
import { useStaff } from '../../hooks';
import { PayoutsTable } from './PayoutsTable';
import { payoutsStrings } from './strings';

const TONES = { pending: 'warning', approved: 'info', exported: 'success', declined: 'neutral' } as const;

const bytesOf = (base64: string): BlobPart => Uint8Array.from(atob(base64), (sign) => sign.charCodeAt(0));

function BatchBadge({ batch }: { batch: PayoutBatch }): ReactNode {
  const t = useStrings(payoutsStrings);
  const stage = batch.exportedAt ? 'exported' : batch.status;
  return <Badge label={t(`batch.status.${stage}`)} tone={TONES[stage]} />;
}

function BatchDetail({ batch }: { batch: PayoutBatch }): ReactNode {
  const t = useStrings(payoutsStrings);
  const failureText = useFailureText();
  const { dateTime } = useFormat();
  const { id: batchId, number, count, total, status, exportedAt } = batch;
  const isOwn = useStaff().id === batch.proposedBy;
  const name = t('batch.name', { number });
  const size = t('batch.size', { count, total });
  const onBatch = { subject: `${name} · ${size}`, input: () => ({ batchId }) };
  return (
    <>
      <Card
        title={name}
        subtitle={`${batch.proposedByName} · ${dateTime(batch.createdAt)}`}
        action={<BatchBadge batch={batch} />}
      >
        <Text variant="heading">{size}</Text>
        {status === 'declined' && <Text color="secondary">{t('batch.declined')}</Text>}
        {status === 'pending' && isOwn && <Banner message={failureText({ reason: 'own-proposal' })} />}
        {status === 'pending' && (
          <Row wrap>
            <CommandButton
              {...onBatch}
              command="approveBatch"
              title={t('batch.approve')}
              disabled={isOwn}
              message={t('batch.approveMessage')}
              done={t('batch.approved')}
            />
            <CommandButton
              {...onBatch}
              command="declineBatch"
              title={t('batch.decline')}
              variant="danger"
              message={t('batch.declineMessage')}
              done={t('batch.declined')}
            />
          </Row>
        )}
        {status === 'approved' && (
          <Row>
            <CommandButton
              {...onBatch}
              command="exportBatch"
              title={t('batch.export')}
              icon="download-outline"
              variant={exportedAt ? 'outline' : 'filled'}
              message={exportedAt ? t('batch.exportAgain', { when: exportedAt }) : t('batch.exportMessage')}
              onDone={({ fileName, base64 }) =>
                download(fileName, bytesOf(base64), 'text/plain;charset=windows-1251')
              }
            />
          </Row>
        )}
      </Card>
      {status !== 'declined' && <PayoutsTable label={name} list={payoutsOfBatch(batchId)} />}
    </>
  );
}

export function Batches(): ReactNode {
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
