import { commands, isInFlight, type Payout } from '@lepta/domain';
import { FormText, Row, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { useToday } from '../../hooks';
import { FailPayoutButton } from './FailPayoutButton';
import { payoutsStrings } from './strings';

const settleForm = commands.settlePayout.input.pick({ date: true });

/** Records by hand how a payout in flight ended. */
export function PayoutControls({ payout }: { payout: Payout }): ReactNode {
  const t = useStrings(payoutsStrings);
  const { money, numericDay } = useFormat();
  const today = useToday();
  if (!isInFlight(payout)) return null;
  const needsTwo = payout.status === 'queued';
  const subject = `${payout.payee.name} · ${money(payout.amount)}`;
  return (
    <Row wrap>
      <CommandButton
        command="settlePayout"
        title={t('settle.title')}
        variant="tinted"
        subject={subject}
        message={t(payout.kind === 'loan' ? 'settle.loanMessage' : 'settle.message')}
        confirmTitle={needsTwo ? t('settle.propose') : undefined}
        restsOn={needsTwo}
        schema={settleForm}
        defaults={{ date: numericDay(today) }}
        input={({ date }) => ({ payoutId: payout.id, date })}
        done={t('settle.done')}
      >
        {({ control }) => (
          <FormText
            control={control}
            name="date"
            label={t('settle.date')}
            hint={needsTwo ? t('settle.needsTwo') : undefined}
            autoComplete="off"
          />
        )}
      </CommandButton>
      <FailPayoutButton payout={payout} subject={subject} />
    </Row>
  );
}
