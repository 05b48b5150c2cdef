import type { PagedList } from '@lepta/client';
import { Button, commonStrings, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';

export function ShowMore({ pages }: { pages: PagedList<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Button
      variant="tinted"
      size="sm"
      title={t('showMore')}
      loading={pages.isFetchingNextPage}
      onPress={pages.fetchNextPage}
    />
  );
}
