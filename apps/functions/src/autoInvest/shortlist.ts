import {
  decideAutoPurchase,
  reservationId,
  type AutoInvestSettings,
  type PublishedLoan,
  type Reservation,
  type Wallet,
} from '@lepta/domain';
import { needRefusal } from '../core/commands/authorise';
import { inChunks } from '../core/jobs/chunks';
import { isRecordFault } from '../core/jobs/faults';
import type { Context } from '../core/services';
import type { StoredName } from '../core/store/collections';
import type { Work } from '../core/store/work';
import { isSoundStrategy } from './order';

const READ_AT_ONCE = 1000;

async function loadAll(work: Work, name: StoredName, ids: string[]): Promise<void> {
  for (const chunk of inChunks(ids, READ_AT_ONCE)) await work.load(chunk.map((id) => [name, id]));
}

/** For a run over many loans: reads each investor once, and tells who is worth an order. The order decides. */
export class Shortlist {
  private readonly seen: Work;

  constructor(private readonly context: Context) {
    this.seen = context.store.scratch();
  }

  async forLoan(loan: PublishedLoan, candidates: AutoInvestSettings[]): Promise<AutoInvestSettings[]> {
    const ids = candidates.map(({ id }) => id);
    await Promise.all([loadAll(this.seen, 'users', ids), loadAll(this.seen, 'wallets', ids)]);
    const able = candidates.filter((settings) => this.mightBuy(settings, loan, null));

    const work = this.context.store.scratch();
    const idOf = ({ id }: AutoInvestSettings): string => reservationId(loan.id, id);
    await loadAll(work, 'reservations', able.map(idOf));
    return able.filter((settings) =>
      this.mightBuy(settings, loan, work.peek('reservations', idOf(settings)) ?? null),
    );
  }

  /** Notes a wallet as an order left it. */
  remember(wallet: Wallet): void {
    this.seen.set('wallets', wallet);
  }

  private mightBuy(
    settings: AutoInvestSettings,
    loan: PublishedLoan,
    reservation: Reservation | null,
  ): boolean {
    const user = this.seen.peek('users', settings.id);
    const wallet = this.seen.peek('wallets', settings.id);
    // An investor whose documents are broken goes on to an order, which reports it.
    if (!user || !wallet || !isSoundStrategy(settings)) return true;
    try {
      const buyer = { investorType: user.investorType, wallet };
      const prospect = { loan, reservation, own: false, inArrears: false, owed: 0 };
      return (
        !needRefusal('legal-texts', user) &&
        !decideAutoPurchase(settings, buyer, prospect, this.context.now).skip
      );
    } catch (error) {
      if (isRecordFault(error)) return true;
      throw error;
    }
  }
}
