import { useConnection } from '@lepta/client';
import { Button, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { useAutoInvestState } from '@/hooks/useAutoInvestState';
import { Footnote } from './Footnote';
import { progressStrings } from './progressStrings';

export function StopButton({ cashOutId }: { cashOutId: string }): ReactNode {
  const t = useStrings(progressStrings);
  const online = useConnection() === 'online';
  const resumes = useAutoInvestState() === 'paused';
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" title={t('stop.action')} disabled={!online} onPress={() => setAsking(true)} />
      {!online && <Footnote>{t('stop.offline')}</Footnote>}
      <CommandDialog
        visible={asking}
        command="stopCashOut"
        input={{ cashOutId }}
        title={t('stop.title')}
        message={resumes ? `${t('stop.message')} ${t('stop.resumes')}` : t('stop.message')}
        confirmTitle={t('stop.confirm')}
        cancelTitle={t('stop.cancel')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
