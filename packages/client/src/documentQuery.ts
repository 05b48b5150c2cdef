import type { CollectionName, Documents } from '@lepta/domain';
import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import { readDocument } from './readers';
import type { DocumentSpec } from './specs';

export const documentQuery = <Name extends CollectionName>(
  firestore: Firestore,
  spec: DocumentSpec<Name> | null,
): UseQueryOptions<Documents[Name] | null> => ({
  queryKey: ['document', spec],
  queryFn: spec ? () => readDocument(firestore, spec) : skipToken,
  staleTime: spec?.fixed ? Infinity : 0,
});
