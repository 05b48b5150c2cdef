import {
  autoInvestObstacle,
  holderId,
  MIN_INVESTMENT,
  principalOwedBy,
  type AutoInvestSettings,
  type Kopecks,
  type MarketOffer,
  type Percent,
  type Totals,
  type User,
  type Wallet,
} from '@lepta/domain';
import { needRefusal } from '../core/commands/authorise';
import { inChunks } from '../core/jobs/chunks';
import { isRecordFault } from '../core/jobs/faults';
import type { Context } from '../core/services';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { archiveKeys, peekWholeSummary } from '../portfolio/archive';
import { bidFor, isWilling, type CleanOffer } from './decide';

/** The first page is read a few at a time, since those often take the whole offer. */
const READ_AT_FIRST = 25;

export interface Bid {
  buyerId: string;
  principal: Kopecks;
}

interface Means {
  user: User;
  wallet: Wallet;
  totals: Totals;
}

export const meansKeys = (id: string): Parameters<Work['load']>[0] => [
  ['users', id],
  ['wallets', id],
  ['summaries', id],
];

/** An investor whose documents are broken goes on to an order, which reports it. */
function unlessBroken<Answer>(ask: () => Answer, otherwise: Answer): Answer {
  try {
    return ask();
  } catch (error) {
    if (isRecordFault(error)) return otherwise;
    throw error;
  }
}

/**
 * Tells who is worth an order; the order decides. Over any number of offers it reads an investor once, and only
 * when those before them have left something unsold.
 */
export class Buyers {
  /** How often it has had to ask whether an investor holds a loan. */
  lookups = 0;
  private readonly holders = new Set<string>();
  private readonly pages: AutoInvestSettings[][] = [];
  private readonly means = new Map<string, Means>();
  private readonly dropped = new Set<string>();
  private isComplete = false;

  constructor(
    private readonly context: Context,
    private readonly unread: AsyncIterator<AutoInvestSettings[]> | Iterator<AutoInvestSettings[]>,
  ) {}

  /** Each page is in the order of a hash of position and investor, so nobody is always first. */
  async *bids(clean: CleanOffer): AsyncGenerator<Bid> {
    const { offer } = clean;
    for (let index = 0; index < this.pages.length || (await this.turnPage()); index++) {
      const line = (this.pages[index] ?? [])
        .filter((settings) => !this.dropped.has(settings.id))
        .filter((settings) =>
          this.means.has(settings.id)
            ? this.bidOf(clean, settings) > 0
            : unlessBroken(() => isWilling(settings, offer), true),
        )
        .map((settings) => ({ settings, turn: derivedId(offer.positionId, settings.id) }))
        .sort((a, b) => (a.turn < b.turn ? -1 : 1))
        .map(({ settings }) => settings);
      for (const few of index === 0 ? inChunks(line, READ_AT_FIRST) : [line])
        yield* await this.ask(clean, few);
    }
  }

  /** Whether somebody's settings might allow the offer. */
  mightWant(offer: MarketOffer): boolean {
    return this.mightInclude((settings) => isWilling(settings, offer));
  }

  /** Whether somebody might still pay for a whole ticket, at so low a yield. */
  mightGoOn(yieldToMaturity: Percent): boolean {
    return this.mightInclude((settings) => {
      if (!settings.market || yieldToMaturity < settings.market.minYield) return false;
      const { user, wallet } = this.means.get(settings.id) ?? {};
      if (!user || !wallet) return true;
      const buyer = { investorType: user.investorType, wallet };
      return !needRefusal('legal-texts', user) && !autoInvestObstacle(settings, buyer, this.context.today);
    });
  }

  /** Notes how these investors stand in a unit of work that has read their `meansKeys` and archives. */
  remember(work: Work, ids: readonly string[]): void {
    for (const id of ids) {
      const summary = unlessBroken(() => peekWholeSummary(work, id), null);
      const totals = { principalByBusiness: summary?.principalByBusiness ?? {} };
      this.means.set(id, { user: work.peek('users', id), wallet: work.peek('wallets', id), totals } as Means);
    }
  }

  drop(id: string): void {
    this.dropped.add(id);
  }

  private mightInclude(isSuch: (settings: AutoInvestSettings) => boolean): boolean {
    const counts = (settings: AutoInvestSettings): boolean =>
      !this.dropped.has(settings.id) && unlessBroken(() => isSuch(settings), true);
    return !this.isComplete || this.pages.some((page) => page.some(counts));
  }

  private async turnPage(): Promise<boolean> {
    const next = await this.unread.next();
    if (next.done) this.isComplete = true;
    else this.pages.push(next.value);
    return !this.isComplete;
  }

  private async ask(clean: CleanOffer, few: AutoInvestSettings[]): Promise<Bid[]> {
    const work = this.context.store.scratch();
    const unknown = few.map(({ id }) => id).filter((id) => !this.means.has(id));
    await work.load(unknown.flatMap(meansKeys));
    await work.load(archiveKeys(work, unknown));
    this.remember(work, unknown);

    const able = few.filter((settings) => this.bidOf(clean, settings) > 0);
    const inDoubt = able
      .filter(({ id }) => this.owedTo(id, clean) >= MIN_INVESTMENT)
      .map(({ id }) => holderId(clean.offer.loanId, id));
    await work.load(inDoubt.map((id) => ['holders', id]));
    this.lookups += inDoubt.length;
    for (const id of inDoubt) if (work.peek('holders', id)) this.holders.add(id);
    return able.flatMap((settings) => {
      const principal = this.bidOf(clean, settings);
      return principal > 0 ? { buyerId: settings.id, principal } : [];
    });
  }

  private owedTo(id: string, { offer }: CleanOffer): Kopecks {
    return principalOwedBy(this.means.get(id)?.totals ?? null, offer.businessId);
  }

  private bidOf(clean: CleanOffer, settings: AutoInvestSettings): Kopecks {
    const { user, wallet } = this.means.get(settings.id) as Means;
    const owed = this.owedTo(settings.id, clean);
    const hasHeld =
      owed >= MIN_INVESTMENT &&
      (clean.isOnlyLoan || this.holders.has(holderId(clean.offer.loanId, settings.id)));
    const bidder = { settings, user, wallet, owed, hasHeld, reservation: null };
    return unlessBroken(() => bidFor(clean, bidder, this.context.today), MIN_INVESTMENT);
  }
}
