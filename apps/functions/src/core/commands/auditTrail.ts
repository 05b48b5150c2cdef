import type { CommandName } from '@lepta/domain';
import type { Caller } from './handlers';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

const LONGEST_TEXT = 500;
const LONGEST_LIST = 50;

function shortened(_key: string, value: unknown): unknown {
  if (typeof value === 'string' && value.length > LONGEST_TEXT) return `${value.slice(0, LONGEST_TEXT)}…`;
  return Array.isArray(value) ? value.slice(0, LONGEST_LIST) : value;
}

const idsIn = (fields: unknown): string[] =>
  Object.entries(fields ?? {}).flatMap(([key, value]) =>
    key.endsWith('Id') && typeof value === 'string' ? value : [],
  );

/** Drafts an entry of the audit trail, filed under the ids that its input and result name. */
export function recordAction(
  work: Work,
  { id: staffId, staffName }: Pick<Caller, 'id' | 'staffName'>,
  { command, input, result }: { command: CommandName; input: unknown; result: unknown },
): void {
  work.create('auditTrail', {
    id: newId(),
    staffId,
    staffName,
    command,
    subjects: [...new Set([...idsIn(input), ...idsIn(result)])],
    input: JSON.stringify(input, shortened),
    createdAt: work.now,
  });
}
