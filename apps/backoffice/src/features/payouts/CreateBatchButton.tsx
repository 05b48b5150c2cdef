import { payoutsForNextBatch, useList } from '@lepta/client';
import { sum, type Payout } from '@lepta/domain';
import { Checkbox, DividedList, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useGo } from '../../hooks';
import { payoutsStrings } from './strings';

export function CreateBatchButton(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money } = useFormat();
  const go = useGo();
  const queued = useList(payoutsForNextBatch()).data ?? [];
  // The dialog keeps the queue as it stood at opening, so nothing joins the batch unseen.
  const [offered, setOffered] = useState<Payout[]>([]);
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const chosen = offered.filter(({ id }) => !leftOut[id]);
  return (
    <CommandButton
      command="createBatch"
      title={t('batch.create')}
      variant="tinted"
      icon="playlist-check"
      disabled={queued.length === 0}
      onOpen={() => setOffered(queued)}
      subject={t('batch.size', { count: chosen.length, total: sum(chosen.map(({ amount }) => amount)) })}
      message={t('batch.createMessage')}
      input={() => ({ payoutIds: chosen.map(({ id }) => id) })}
      ready={() => chosen.length > 0}
      done={t('batch.created')}
      onDone={({ batchId }) => {
        setLeftOut({});
        go(['Payouts', { view: 'batches', item: batchId }]);
      }}
    >
      {() => (
        <DividedList>
          {offered.map(({ id, payee, amount, kind, accountIsNew }) => (
            <Checkbox
              key={id}
              label={`${payee.name} · ${money(amount)}`}
              hint={[t(`kind.${kind}`), accountIsNew && t('newAccount')].filter(Boolean).join(' · ')}
              value={!leftOut[id]}
              onChange={(included) => setLeftOut({ ...leftOut, [id]: !included })}
            />
          ))}
        </DividedList>
      )}
    </CommandButton>
  );
}
