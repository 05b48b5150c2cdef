import { Button, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { standingStrings } from './strings';

export function StopButton(): ReactNode {
  const t = useStrings(standingStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" title={t('stop.button')} onPress={() => setAsking(true)} />
      <CommandDialog
        visible={asking}
        command="stopStandingWithdrawal"
        input={{}}
        title={t('stop.title')}
        message={t('stop.message')}
        confirmTitle={t('stop.confirm')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
