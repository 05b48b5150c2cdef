import type { Instant, Loan } from '@lepta/domain';
import type { InboxMessage } from '../stack/inbox';

/** What the console's page shows. */
export interface ConsoleState {
  now: Instant;
  /** Those that are raising money. */
  loans: Loan[];
  inbox: InboxMessage[];
}
