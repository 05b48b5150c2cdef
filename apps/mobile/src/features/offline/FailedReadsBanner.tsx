import { useFailedReads } from '@lepta/client';
import { IconButton, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { HeaderBanner } from '@/components/HeaderBanner';
import { shellStrings } from '@/components/strings';

export function FailedReadsBanner(): ReactNode {
  const t = useStrings(shellStrings);
  // The rules refuse a client what is not theirs to see, such as an offer that has just been sold.
  const reload = useFailedReads('are-answers');
  return (
    reload && (
      <HeaderBanner
        testID="failed-reads"
        tone="warning"
        icon="alert-outline"
        title={t('failedReads.title')}
        action={<IconButton plain icon="refresh" label={t('failedReads.reload')} onPress={reload} />}
      />
    )
  );
}
