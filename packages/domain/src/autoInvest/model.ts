import type { Prospect } from '../investing/investment';
import type { Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

/** Which offers auto-invest buys on the secondary market. */
export interface MarketTerms {
  /** As a percentage of the outstanding principal. */
  maxPrice: Percent;
  minYield: Percent;
}

/** What auto-invest buys, and within which bounds. */
export interface Strategy {
  amountPerLoan: Kopecks;
  minRate: Percent;
  ratings: Rating[];
  maxMacroShare: Percent;
  maxTermMonths: number;
  reserve: Kopecks;
  /** The most to hold of one borrower. Without it, two tickets. */
  maxPerBorrower?: Kopecks | null;
  /** Without it, nothing is bought on the market. */
  market?: MarketTerms | null;
}

/** A prospect, with what auto-invest needs to know of its borrower. */
export interface AutoProspect extends Prospect {
  inArrears: boolean;
  /** The principal that the borrower owes this investor already. */
  owed: Kopecks;
}

/** By uid. Its owner may write `enabled: false`, and nothing else. */
export interface AutoInvestSettings extends Strategy {
  id: string;
  userId: string;
  enabled: boolean;
  /** A cash-out has switched it off, and switches it on again. Saving the settings drops this. */
  paused?: boolean;
  /** Its place in the ring of automatic buyers, which each match enters at another point. It comes with `market`. */
  marketLot?: string;
}

/** Offers loans to investors. Null stands for every open loan, or for everyone who has auto-invest on. */
export interface AutoInvestTask {
  kind: 'auto-invest';
  loanId: string | null;
  investorIds: string[] | null;
}

/** Shows offers to automatic buyers. Null stands for every open offer, or for every such buyer. */
export interface AutoBuyTask {
  kind: 'auto-buy';
  offerIds: string[] | null;
  investorIds: string[] | null;
  /** The offer to start at, if it carries on for a job that gave way. */
  from?: { id: string; yieldToMaturity: Percent };
  /** Another job carries on for this one. */
  handedOn?: true;
}
