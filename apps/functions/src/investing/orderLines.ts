import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Loan } from '@lepta/domain';
import type { Confirmation, Outcome } from '../core/commands/confirmation';
import { openContext } from '../core/context';
import type { Context, Services } from '../core/services';
import { Contention } from '../core/store/store';
import type { Work } from '../core/store/work';
import { allocate, investmentKeys, placeAll, type Order } from './allocation';

interface Waiting extends Order<Outcome<unknown>> {
  resolve(outcome: unknown): void;
  reject(reason: unknown): void;
}

interface Line {
  services: Services;
  loanId: string;
  waiting: Waiting[];
}

type Endings = PromiseSettledResult<Outcome<unknown>>[];

/** The group whose commit is in flight, and the loan as that will leave it. */
interface Ahead {
  loan: Loan;
  ended: Promise<unknown>;
}

/**
 * Decides a group while the one ahead commits. Its reads are early, and only a write checks a read, so the decision
 * stands only if no order was refused and the loan is as presumed. Otherwise it gives null, to be decided afresh.
 */
async function allocateBehind(
  services: Services,
  group: Waiting[],
  { loan, ended }: Ahead,
  onDecided: (work: Work) => void,
): Promise<Endings | null> {
  try {
    const { store } = await openContext(services);
    return await store.guarded(async (work): Promise<Endings> => {
      const isAsPresumed = work.presume('loans', loan);
      const outcomes = await placeAll(work, group);
      await ended;
      if (outcomes.some(({ status }) => status !== 'done') || !(await isAsPresumed()))
        throw new Contention('Decided too early');
      onDecided(work);
      return outcomes.map((value) => ({ status: 'fulfilled', value }));
    }, 1);
  } catch {
    // A real fault comes again, and an order that did commit is answered with its stored result.
    await ended;
    return null;
  }
}

/** Answers the next group, and any that were begun behind it. */
async function serveGroups(line: Line, ahead?: Ahead): Promise<void> {
  const { services, loanId, waiting } = line;
  const { chunkSize } = services.tuning;
  const group = waiting.splice(0, chunkSize);
  let behind: Promise<void> | undefined;

  function beginNext(work: Work): void {
    const loan = work.peek('loans', loanId);
    // Checking the loan afterwards takes a round trip, which is all that a lone order would save.
    const isGroup = Math.min(waiting.length, chunkSize) > 1;
    if (isGroup && loan?.status === 'fundraising') behind ??= serveGroups(line, { loan, ended });
  }
  const settle = async (): Promise<Endings> =>
    (ahead && (await allocateBehind(services, group, ahead, beginNext))) ??
    allocate(services, group, beginNext);
  const ended = settle();

  for (const [index, ending] of (await ended).entries()) {
    if (ending.status === 'fulfilled') group[index]?.resolve(ending.value);
    else group[index]?.reject(ending.reason);
  }
  await behind;
}

/** One instance's callers, in a line for each loan. Those that arrive during a commit form the next group. */
export class OrderLines {
  private readonly lines = new Map<string, Waiting[]>();

  /** Answers after the order's own commit. */
  readonly commit = <Result>(
    { services }: Context,
    { loanId }: { loanId: string },
    { user, requestKey, redeem }: Confirmation<Result>,
  ): Promise<Outcome<Result>> =>
    new Promise((resolve, reject) => {
      const reads = [['requests', requestKey] as const, ...investmentKeys(loanId, user.id)];
      const order = { reads, place: redeem, resolve, reject };
      const waiting = this.lines.get(loanId);
      if (waiting) waiting.push(order);
      else void this.serve({ services, loanId, waiting: [order] });
    });

  private async serve(line: Line): Promise<void> {
    this.lines.set(line.loanId, line.waiting);
    // Callers who were authorised by one read arrive in the same turn, and go together.
    await nextTurn();
    while (line.waiting.length > 0) await serveGroups(line);
    this.lines.delete(line.loanId);
  }
}
