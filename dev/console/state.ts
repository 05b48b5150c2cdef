import type { Instant, Loan, Proposal } from '@lepta/domain';
import type { InboxMessage } from '../stack/inbox';

/** What the console's page shows. */
export interface ConsoleState {
  now: Instant;
  /** Those that are raising money. */
  loans: Loan[];
  /** Those that wait for a second member of staff. */
  proposals: Proposal[];
  inbox: InboxMessage[];
}
