import type { Day } from '../calendar';
import type { Role } from '../identity/model';
import type { ScheduleType } from '../loans/model';
import type { Kopecks, Percent } from '../money';

export const CONTRACT_KINDS = ['loan', 'assignment', 'service'] as const;
export type ContractKind = (typeof CONTRACT_KINDS)[number];

export const MAX_CONTRACTS_A_PAGE = 2000;
export const MAX_EXPORTED_CONTRACTS = 200_000;

export interface Party {
  name: string;
  inn: string;
  ogrn: string | null;
}

/** A line of the register of contracts, as it was signed. */
export interface RegisteredContract {
  number: string;
  date: Day;
  /** The lender, the buyer of a claim, or the operator's client. */
  client: Party;
  /** For a loan contract and an assignment: `principal` is what was lent or assigned of the loan's `amount`. */
  loan?: {
    number: string;
    borrower: Party;
    principal: Kopecks;
    amount: Kopecks;
    rate: Percent;
    lateChargeRate: Percent;
    issuedAt: Day;
    termMonths: number;
    scheduleType: ScheduleType;
    purpose: string;
    collateral: string;
  };
  /** The buyer paid `price`, and accrued `interest` on top. `soldNumber` is of the seller's own contract. */
  assignment?: { seller: Party | null; soldNumber: string | null; price: Kopecks; interest: Kopecks };
  service?: { role: Role | null; rulesVersion: number | null };
}
