import type { Confirmation, Outcome } from '../core/commands/confirmation';
import type { Context, Services } from '../core/services';
import { allocate, investmentKeys, type Order } from './allocation';

interface Waiting extends Order<unknown> {
  resolve(result: unknown): void;
  reject(reason: unknown): void;
}

/**
 * One instance's callers, in a line for each loan. A lone order commits at once, and those that arrive
 * meanwhile form the next group.
 */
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
      const waiting = { reads, place: redeem, resolve, reject };
      const line = this.lines.get(loanId);
      if (line) line.push(waiting);
      else void this.serve(services, loanId, [waiting]);
    });

  private async serve(services: Services, loanId: string, line: Waiting[]): Promise<void> {
    this.lines.set(loanId, line);
    while (line.length > 0) {
      const group = line.splice(0, services.tuning.chunkSize);
      for (const [index, ending] of (await allocate(services, group)).entries()) {
        if (ending.status === 'fulfilled') group[index]?.resolve(ending.value);
        else group[index]?.reject(ending.reason);
      }
    }
    this.lines.delete(loanId);
  }
}
