import { payoutsForNextBatch, useList } from '@lepta/client';
import { flagsOf, sum, type Payout } from '@lepta/domain';
import { Checkbox, DividedList, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandButton, listed } from '../../components';
import { payoutsStrings } from './strings';
import { useProposedPayouts } from './useProposedPayouts';

export function CreateBatchButton(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money } = useFormat();
  const proposed = useProposedPayouts();
  const queued = useList(payoutsForNextBatch()).data?.filter(({ id }) => !proposed.has(id)) ?? [];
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
      onDone={() => setLeftOut({})}
    >
      {() => (
        <DividedList>
          {offered.map((payout) => (
            <Checkbox
              key={payout.id}
              label={listed(payout.payee.name, money(payout.amount))}
              hint={listed(t(`kind.${payout.kind}`), ...flagsOf(payout).map((flag) => t(`flag.${flag}`)))}
              value={!leftOut[payout.id]}
              onChange={(included) => setLeftOut({ ...leftOut, [payout.id]: !included })}
            />
          ))}
        </DividedList>
      )}
    </CommandButton>
  );
}
