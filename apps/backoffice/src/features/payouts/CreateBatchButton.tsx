import { payoutsForNextBatch, useList } from '@lepta/client';
import { flagsOf, sum, type Payout } from '@lepta/domain';
import { Checkbox, DividedList, Row, Stack, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommandButton, listed } from '../../components';
import { PayoutFlags } from './PayoutFlags';
import { payoutsStrings } from './strings';
import { usePayoutBlock } from './usePayoutBlock';
import { useProposedPayouts } from './useProposedPayouts';

export function CreateBatchButton(): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money } = useFormat();
  const proposed = useProposedPayouts();
  const blockOf = usePayoutBlock();
  const queued = useList(payoutsForNextBatch()).data?.filter(({ id }) => !proposed.has(id)) ?? [];
  // The dialog keeps the queue as it stood at opening, so nothing joins the batch unseen.
  const [offered, setOffered] = useState<Payout[]>([]);
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const chosen = offered.filter((payout) => !leftOut[payout.id] && !blockOf(payout));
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
            <Stack key={payout.id} gap={0}>
              <Checkbox
                label={listed(payout.payee.name, money(payout.amount))}
                hint={t(`kind.${payout.origin ?? payout.kind}`)}
                value={chosen.includes(payout)}
                disabled={blockOf(payout) !== null}
                onChange={(included) => setLeftOut({ ...leftOut, [payout.id]: !included })}
              />
              {(blockOf(payout) !== null || flagsOf(payout).length > 0) && (
                <Row wrap gap={4} style={styles.flags}>
                  <PayoutFlags payout={payout} block={blockOf(payout)} />
                </Row>
              )}
            </Stack>
          ))}
        </DividedList>
      )}
    </CommandButton>
  );
}

const styles = StyleSheet.create({ flags: { paddingLeft: 36, paddingBottom: 12 } });
