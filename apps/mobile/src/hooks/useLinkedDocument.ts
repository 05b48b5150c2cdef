import { refusalOf, useDocument, type DocumentSpec } from '@lepta/client';
import type { CollectionName, Documents } from '@lepta/domain';
import type { Loadable } from '@lepta/ui';

/** The rules refuse a missing record as they do someone else's, so its data is null for both. */
export function useLinkedDocument<Name extends CollectionName>(
  spec: DocumentSpec<Name> | null,
): Loadable<Documents[Name] | null> {
  const { data, error, isError, isPaused, refetch } = useDocument(spec);
  return { data: refusalOf(error) ? null : data, isError, isPaused, refetch };
}
