import type { Services } from '../services';
import { allocate, type Order } from './allocation';

interface Waiting<Result> extends Order<Result> {
  resolve(result: Result): void;
  reject(reason: unknown): void;
}

/**
 * One instance's callers, in a line for each loan. A lone order commits at once, and those that arrive
 * meanwhile form the next group.
 */
export class OrderLines<Result> {
  private readonly lines = new Map<string, Waiting<Result>[]>();

  /** Answers after the order's own commit. */
  join(services: Services, loanId: string, order: Order<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = { ...order, resolve, reject };
      const line = this.lines.get(loanId);
      if (line) line.push(waiting);
      else void this.serve(services, loanId, [waiting]);
    });
  }

  private async serve(services: Services, loanId: string, line: Waiting<Result>[]): Promise<void> {
    this.lines.set(loanId, line);
    while (line.length > 0) {
      const group = line.splice(0, services.tuning.chunkSize);
      for (const [index, ending] of (await allocate(services, loanId, group)).entries()) {
        if (ending.status === 'fulfilled') group[index]?.resolve(ending.value);
        else group[index]?.reject(ending.reason);
      }
    }
    this.lines.delete(loanId);
  }
}
