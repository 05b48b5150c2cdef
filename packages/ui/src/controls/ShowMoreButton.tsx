import type { ReactNode } from 'react';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { Button } from './Button';

/** The part of a React Query result that reads a list's next page. */
export interface Pageable {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isPaused: boolean;
  fetchNextPage: () => unknown;
}

export function ShowMoreButton({ list }: { list: Pageable }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    list.hasNextPage && (
      <Button
        variant="ghost"
        title={t('showMore')}
        loading={list.isFetchingNextPage}
        disabled={list.isPaused}
        onPress={list.fetchNextPage}
      />
    )
  );
}
