import { useFailedReads } from '@lepta/client';
import { Banner, Button, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { partStrings } from './strings';

export function FailedReadsBanner(): ReactNode {
  const t = useStrings(partStrings);
  const reload = useFailedReads('are-failures');
  return (
    reload && (
      <Banner tone="warning" message={t('failedReads.message')} testID="failed-reads">
        <Row>
          <Button variant="outline" size="sm" title={t('failedReads.reload')} onPress={reload} />
        </Row>
      </Banner>
    )
  );
}
