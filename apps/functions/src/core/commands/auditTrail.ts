import type { CommandName } from '@lepta/domain';
import type { Caller } from './handlers';
import { newId } from '../store/ids';
import type { Work } from '../store/work';
import { briefJson } from '../trail/brief';
import { factsOf, recordsOf } from '../trail/facts';

const idsIn = (fields: unknown, ending = 'Id'): string[] =>
  Object.entries(fields ?? {}).flatMap(([key, value]) =>
    key.endsWith(ending) && typeof value === 'string' ? value : [],
  );

/** Drafts an entry of the audit trail from all that the unit of work has done, so it comes last. */
export async function recordAction(
  work: Work,
  { id: staffId, staffName }: Pick<Caller, 'id' | 'staffName'>,
  { command, input, result }: { command: CommandName; input: unknown; result: unknown },
): Promise<void> {
  const [approvalId] = [...idsIn(input, 'approvalId'), ...idsIn(result, 'approvalId')];
  const proposal = approvalId ? await work.get('approvals', approvalId) : null;
  const records = await recordsOf(work, [input, result, proposal?.input, { subjectId: proposal?.subjectId }]);
  const facts = await factsOf(work, { input, ids: [...idsIn(input), ...idsIn(result)], records, proposal });
  work.create('auditTrail', {
    id: newId(),
    staffId,
    staffName,
    command,
    input: briefJson(input),
    ...facts,
    createdAt: work.now,
  });
}
