import type { AccountRefusal } from '../account/contract';
import type { AuditRefusal } from '../audit/contract';
import type { AuthRefusal } from '../auth/contract';
import type { AutoInvestRefusal } from '../autoInvest/contract';
import type { BankRefusal } from '../bank/contract';
import type { BasketRefusal } from '../baskets/contract';
import type { CashOutRefusal } from '../cashOut/contract';
import type { CollectionsRefusal } from '../collections/contract';
import type { DirectoryRefusal } from '../directory/contract';
import type { IdentityRefusal } from '../identity/contract';
import type { InvestingRefusal } from '../investing/contract';
import type { LoansRefusal } from '../loans/contract';
import type { MarketRefusal } from '../market/contract';
import type { PapersRefusal } from '../papers/contract';
import type { ReportsRefusal } from '../reports/contract';
import type { ServicingRefusal } from '../servicing/contract';
import type { StaffRefusal } from '../staff/contract';
import type { UnderwritingRefusal } from '../underwriting/contract';
import type { WalletRefusal } from '../wallet/contract';

/** Refusals that any command can give. */
export type CommonRefusal =
  | { reason: 'invalid-input'; field: string; problem: string }
  | { reason: 'signed-out' }
  | { reason: 'forbidden' }
  | { reason: 'not-found' }
  | { reason: 'identity-not-approved' }
  | { reason: 'account-frozen' }
  | { reason: 'request-reused' }
  | { reason: 'quote-changed'; quote: unknown }
  | { reason: 'busy' }
  | { reason: 'upgrading' };

/** Why the server said no: a stable key, with the figures that apply beside it. */
export type Refusal =
  | CommonRefusal
  | AuthRefusal
  | IdentityRefusal
  | StaffRefusal
  | AccountRefusal
  | PapersRefusal
  | AuditRefusal
  | LoansRefusal
  | UnderwritingRefusal
  | InvestingRefusal
  | AutoInvestRefusal
  | ServicingRefusal
  | CollectionsRefusal
  | MarketRefusal
  | BasketRefusal
  | WalletRefusal
  | CashOutRefusal
  | DirectoryRefusal
  | ReportsRefusal
  | BankRefusal;

export type RefusalReason = Refusal['reason'];

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, options?: ErrorOptions) {
    super(refusal.reason, options);
    this.refusal = refusal;
  }
}

/** Stops the command in hand. Nothing that it has drafted is committed. */
export function refuse(refusal: Refusal): never {
  throw new Refused(refusal);
}
