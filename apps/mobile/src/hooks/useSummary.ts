import { summaryArchiveOf, summaryOf, useDocument } from '@lepta/client';
import { SECOND, wholeSummary, type Summary } from '@lepta/domain';
import { loadedTogether, useStrings, type Loadable } from '@lepta/ui';
import { useEffect, useState } from 'react';
import { shellStrings } from '@/components/strings';
import { shared } from './shared';
import { useMe } from './useMe';

const wholeOf = shared(wholeSummary);

/** One commit writes both documents, so the second is never this far behind the first. */
const LONGEST_GAP = 3 * SECOND;

/** It stays so through another reading, until the two match. */
function useIsDamaged(areApart: boolean, match: boolean): boolean {
  const [damaged, setDamaged] = useState(false);
  if (damaged && match) setDamaged(false);
  useEffect(() => {
    if (!areApart) return undefined;
    const timer = setTimeout(() => setDamaged(true), LONGEST_GAP);
    return () => clearTimeout(timer);
  }, [areApart]);
  return damaged && !match;
}

/** The investor's summary with its archive added in. It stays pending for a borrower. */
export function useSummary(): Loadable<Summary | null> {
  const t = useStrings(shellStrings);
  const { id, role } = useMe();
  const summary = useDocument(role === 'investor' ? summaryOf(id) : null);
  const archive = useDocument(role === 'investor' ? summaryArchiveOf(id) : null);
  const whole = summary.data && wholeOf(summary.data, archive.data);
  // After a night's archiving the two arrive one by one, and the last pair that matched stands in between.
  const [last, setLast] = useState(whole);
  if (whole !== undefined && whole !== last) setLast(whole);
  const areApart =
    whole === undefined && [summary, archive].every((read) => read.isSuccess && read.fetchStatus === 'idle');
  const read = loadedTogether(summary, summary.data?.archivedAt ? archive : summary, () => null);
  if (!useIsDamaged(areApart, whole !== undefined))
    return { ...read, data: whole === undefined ? last : whole };
  const damage = { title: t('damagedSummary.title'), hint: t('damagedSummary.hint') };
  return { ...read, data: undefined, isError: true, damage };
}
