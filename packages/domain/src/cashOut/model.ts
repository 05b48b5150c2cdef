import type { BankDetails } from '../bank/model';
import type { Day, Instant } from '../calendar';
import type { Kopecks, Percent } from '../money';
import type { ConfirmedAccount } from '../wallet/automatic';

/** So many reservations or positions, and their amount or outstanding principal. */
export interface CashOutTally {
  count: number;
  amount: Kopecks;
}

/** What an investor asks for. */
export interface CashOutOrder {
  /** What should reach the bank. Null stands for everything. */
  amount: Kopecks | null;
  floorPercent: Percent;
}

/** The positions that a cash-out needs, if every one of them sold at the floor. */
export interface CashOutWorstCase {
  count: number;
  principal: Kopecks;
  /** The principal less its price. */
  discount: Kopecks;
  interest: Kopecks;
  fee: Kopecks;
  proceeds: Kopecks;
  /** Against what the investor paid, with fees. A gain on one position offsets no loss, since it may not sell. */
  loss: Kopecks;
}

/**
 * Why money cannot be taken out.
 * - `funded`: reserved for a loan that has stopped raising.
 * - `listed`: on the market at the investor's own price, which a cash-out leaves alone.
 * - `set-aside`: a damaged position that waits for staff.
 * - `too-many`: past the most positions or reservations that one cash-out covers.
 */
export const CASH_OUT_OBSTACLES = [
  'overdue',
  'default',
  'funded',
  'listed',
  'set-aside',
  'too-many',
] as const;
export type CashOutObstacle = (typeof CASH_OUT_OBSTACLES)[number];

/** What the code confirms. */
export interface CashOutQuote extends CashOutOrder {
  account: BankDetails;
  feePercent: Percent;
  /** The part that the wallet holds now, after any debt. */
  fromWallet: Kopecks;
  /** The reservations to cancel. Each goes whole, and what the sum does not need stays in the wallet. */
  reservations: CashOutTally;
  worstCase: CashOutWorstCase;
  /** What reaches the bank if all of it sells at the floor. It is under `amount` if there is not enough. */
  total: Kopecks;
}

export interface BuyersEstimate {
  atStart: Kopecks;
  atFloor: Kopecks;
  /** There were too many positions or buyers to count them all, so buyers would pay at least this. */
  isPartial: boolean;
}

export interface CashOutPlan extends Omit<CashOutQuote, 'account'> {
  /** What automatic buyers would pay today for those positions, after fees. It is an estimate. */
  buyers: BuyersEstimate;
  /** Those of the worst case that have an installment due, and are listed once it is paid. */
  waiting: CashOutTally;
  /** Only the obstacles that apply. */
  blocked: (CashOutTally & { because: CashOutObstacle })[];
  /** What a debt takes first. */
  debt: Kopecks;
  pausesAutoInvest: boolean;
}

/**
 * - `reached`: the sum has gone to the bank, or everything has.
 * - `nothing-left`: it fell short, and nothing else can be sold.
 * - `loss-limit`: it fell short, and selling more would lose more than was confirmed.
 * - `expired`: its last day passed with positions unsold.
 * - `payout-failed`: a transfer came back, or the account can no longer be paid.
 */
export type CashOutEnd =
  | 'reached'
  | 'nothing-left'
  | 'loss-limit'
  | 'expired'
  | 'stopped'
  | 'frozen'
  | 'new-sign-in'
  | 'new-bank-account'
  | 'payout-failed';

export interface CashOutTransfer {
  payoutId: string;
  /** Its row in the history. */
  rowId: string;
  amount: Kopecks;
  day: Day;
  /** It failed or was sent back, and the money is in the wallet again. */
  returned: boolean;
}

/** While it runs, its owner's wallet names it in `cashOutId`. */
export interface CashOut extends Omit<CashOutQuote, 'account'> {
  id: string;
  userId: string;
  account: ConfirmedAccount;
  status: 'running' | 'ended';
  endedBecause: CashOutEnd | null;
  /** The most that its sales may raise: the sum, and any debt that stood when it began. */
  mostToRaise: Kopecks | null;
  /** What its offers ask now. */
  pricePercent: Percent;
  /** Its open offers. */
  listed: CashOutTally;
  /** Positions that it will list once their installment is paid. */
  waiting: CashOutTally;
  sold: { principal: Kopecks; proceeds: Kopecks; loss: Kopecks };
  transfers: CashOutTransfer[];
  /** What the investor has withdrawn in other ways meanwhile. It counts towards the sum. */
  withdrawnOtherwise: Kopecks;
  /**
   * When its offers were last gone through, which is null before the first time. `gathered` is what counted towards
   * the sum then, or null if something was left to do.
   */
  review: {
    round: number;
    day: Day;
    positions: number;
    /** The principal that had been sold by then. */
    sold: Kopecks;
    gathered: Kopecks | null;
    notBefore: Instant;
  } | null;
  createdAt: Instant;
  endedAt: Instant | null;
}

export interface CashOutTask {
  kind: 'cash-out';
  cashOutId: string;
}

/** `amount` is a transfer's, or at the end all that has gone to the bank. */
export type CashOutNotice =
  | { kind: 'cash-out-sent'; cashOutId: string; amount: Kopecks }
  | { kind: 'cash-out-at-floor'; cashOutId: string; pricePercent: Percent; lastDay: Day }
  | {
      kind: 'cash-out-ended';
      cashOutId: string;
      because: Exclude<CashOutEnd, 'stopped'>;
      amount: Kopecks;
      /** A transfer came back after the end, which switched auto-invest off. */
      autoInvestOff?: true;
    };
