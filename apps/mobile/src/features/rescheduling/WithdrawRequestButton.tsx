import { Button, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { reschedulingStrings } from './strings';

const COMMANDS = {
  prepayment: 'withdrawPrepayment',
  request: 'withdrawRestructuring',
  offer: 'withdrawRestructuring',
} as const;

/** Ends a prepayment request, or a request for a restructuring or an offer of one, after a question. */
export function WithdrawRequestButton({
  loanId,
  what,
}: {
  loanId: string;
  what: keyof typeof COMMANDS;
}): ReactNode {
  const t = useStrings(reschedulingStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant={what === 'offer' ? 'ghost' : 'outline'}
        title={t(`end.${what}.action`)}
        onPress={() => setAsking(true)}
      />
      <CommandDialog
        danger
        command={COMMANDS[what]}
        input={{ loanId }}
        visible={asking}
        title={t(`end.${what}.title`)}
        message={t(`end.${what}.message`)}
        confirmTitle={t(`end.${what}.confirm`)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
