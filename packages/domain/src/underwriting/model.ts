import type { Day, Instant, Month } from '../calendar';
import type { Loan } from '../loans/model';
import type { Kopecks } from '../money';

/** A month is whole when the statements show all of it, for every account. */
export interface CoveredMonth {
  month: Month;
  coverage: 'whole' | 'part' | 'missing';
}

/** A bank statement that a borrower has sent. The file itself is not kept. */
export interface StatementFile {
  id: string;
  name: string;
  /** The last four digits of each account in it. */
  accounts: string[];
  from: Day;
  to: Day;
  payments: number;
  addedAt: Instant;
}

/** A statement stays in an application under review once terms have been offered on it. */
export const isRemovable = (
  { addedAt }: StatementFile,
  application?: Pick<Loan, 'termsOfferedAt'>,
): boolean => addedAt > (application?.termsOfferedAt ?? 0);

/** What a borrower sees of their statements. By borrower id, so they carry over to the next application. */
export interface BorrowerStatements {
  id: string;
  files: StatementFile[];
  /** As of the last change. */
  months: CoveredMonth[];
}

export interface MonthFigures extends CoveredMonth {
  /** Operating money: without own transfers, loans and refunds. */
  inflow: Kopecks;
  outflow: Kopecks;
  /** A part of `outflow`. */
  taxes: Kopecks;
  /** Principal, interest and leasing, to every lender. Not a part of `outflow`. */
  loanPayments: Kopecks;
  /** A part of `loanPayments`. */
  leptaPayments: Kopecks;
}

export interface CashFlow {
  /** The last twelve months, oldest first and missing ones too, and then this month if a statement reaches it. */
  months: MonthFigures[];
  accounts: number;
  /** The three largest, largest first. `share` is a fraction of all operating inflow. */
  customers: { name: string; inflow: Kopecks; share: number }[];
  /** On `days` of the `of` that are known, all the accounts together closed with less than `under`. */
  lowBalance: { days: number; of: number; under: Kopecks };
  /** Money that came in and is no operating inflow. */
  leftOut: { ownTransfers: Kopecks; loans: Kopecks; refunds: Kopecks };
}

/** An application's statements, as only credit staff read them. By loan id, and absent while it has none. */
export interface StatementAnalysis extends CashFlow {
  id: string;
  borrowerId: string;
  files: StatementFile[];
  analysedAt: Instant;
}
