import { MOST_FOUND } from '@lepta/client';
import { Banner, FailureBanner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { clientsStrings } from './strings';

export function SearchNotes({ cutShort, error }: { cutShort: boolean; error: Error | null }): ReactNode {
  const t = useStrings(clientsStrings);
  return (
    <>
      <FailureBanner error={error} />
      {cutShort && <Banner message={t('tooMany', { most: MOST_FOUND })} />}
    </>
  );
}
