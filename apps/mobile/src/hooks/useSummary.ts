import { summaryArchiveOf, summaryOf, useDocument } from '@lepta/client';
import { wholeSummary, type Summary } from '@lepta/domain';
import { loadedTogether, type Loadable } from '@lepta/ui';
import { useState } from 'react';
import { shared } from './shared';
import { useMe } from './useMe';

const wholeOf = shared(wholeSummary);

/** The investor's summary with its archive added in. It stays pending for a borrower. */
export function useSummary(): Loadable<Summary | null> {
  const { id, role } = useMe();
  const summary = useDocument(role === 'investor' ? summaryOf(id) : null);
  const archive = useDocument(role === 'investor' ? summaryArchiveOf(id) : null);
  const whole = summary.data && wholeOf(summary.data, archive.data);
  // After a night's archiving the two arrive one by one, and the last pair that matched stands in between.
  const [last, setLast] = useState(whole);
  if (whole !== undefined && whole !== last) setLast(whole);
  return {
    ...loadedTogether(summary, summary.data?.archivedAt ? archive : summary, () => null),
    data: whole === undefined ? last : whole,
  };
}
