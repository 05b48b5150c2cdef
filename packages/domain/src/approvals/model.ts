import type { Instant } from '../calendar';
import type { ParsedOf, QuoteOf, SecondedCommand } from '../commands/map';
import type { Approval } from '../staff/model';

/** A command that waits for a second member of staff, in `approvals`. */
export interface ProposalOf<Name extends SecondedCommand> extends Omit<Approval, 'status'> {
  status: Approval['status'] | 'lapsed';
  command: Name;
  input: ParsedOf<Name>;
  /** The record that it would change. */
  subjectId: string;
  subjectName: string;
  /** A digest of that record when it was proposed. */
  basis: string;
  before: QuoteOf<Name>;
  after: QuoteOf<Name>;
  decidedByName: string | null;
  decidedAt: Instant | null;
}

export type Proposal = { [Name in SecondedCommand]: ProposalOf<Name> }[SecondedCommand];
