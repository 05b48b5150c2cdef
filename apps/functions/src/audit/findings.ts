import type { Audited } from '@lepta/domain';
import pMap, { pMapSkip } from 'p-map';
import type { Context } from '../core/services';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import type { Outcome } from './checks';
import { auditor } from './oneSubject';

/** Of each figure, so that a summary that is wrong throughout does not hide a wrong balance. */
const DIFFERENCES_KEPT = 3;

const findingId = ({ scope, subjectId }: Audited): string => derivedId(scope, subjectId);

function record(work: Work, { scope, subjectId }: Audited, outcome: Outcome): void {
  const id = findingId({ scope, subjectId });
  const earlier = work.peek('auditFindings', id);
  const finding = { id, scope, subjectId, createdAt: work.now, checkedAt: work.now };
  if (outcome === 'behind') {
    if (!earlier)
      work.set('auditFindings', { ...finding, status: 'postponed', differences: [], differencesCount: 0 });
  } else if (outcome.length > 0) {
    const figures = [...new Set(outcome.map(({ figure }) => figure))];
    const byFigure = figures.map((figure) => outcome.filter((each) => each.figure === figure));
    work.set('auditFindings', {
      ...finding,
      status: 'differs',
      differences: byFigure.flatMap((alike) => alike.slice(0, DIFFERENCES_KEPT)),
      differencesCount: outcome.length,
      createdAt: earlier?.status === 'differs' ? earlier.createdAt : work.now,
    });
  } else if (earlier) {
    work.delete('auditFindings', id);
  }
}

/** Audits the subjects, drafts their findings, and returns those that did not have to be postponed. */
export async function draftFindings(
  { store, services }: Context,
  work: Work,
  subjects: Audited[],
): Promise<Audited[]> {
  // Read first, so that this commit fails if a later audit of the same subject gets in ahead of it.
  await work.load(subjects.map((audited) => ['auditFindings', findingId(audited)]));
  const audit = auditor(store);
  return pMap(
    subjects,
    async (audited) => {
      const outcome = await audit(audited);
      record(work, audited, outcome);
      return outcome === 'behind' ? pMapSkip : audited;
    },
    { concurrency: services.tuning.concurrency },
  );
}
