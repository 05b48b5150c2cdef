import type { Stored, StoredName } from '../store/collections';
import type { Work } from '../store/work';

/** One walk over a whole collection. */
export interface Pass<Name extends StoredName = StoredName> {
  collection: Name;
  /** It may meet a document again after a crash, and must then leave it as it is. */
  upgrade(work: Work, document: Stored[Name]): void | Promise<void>;
}

export const overEach = <Name extends StoredName>(
  collection: Name,
  upgrade: Pass<Name>['upgrade'],
): Pass => ({
  collection,
  upgrade,
});

/** Turns the format before `format` into it. Pending jobs and stored requests are data too. */
export interface Migration {
  format: number;
  passes: Pass[];
}
