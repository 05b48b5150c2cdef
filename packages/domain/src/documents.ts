import type { Preferences, UserNotification } from './account/model';
import type { Proposal } from './approvals/model';
import type { AuditFinding, AuditRun } from './audit/model';
import type { AutoInvestSettings } from './autoInvest/model';
import type {
  BankPayment,
  PaymentReference,
  Payout,
  PayoutBatch,
  Reconciliation,
  StatementImport,
  StatementPart,
} from './bank/model';
import type { Basket } from './baskets/model';
import type { CashOut } from './cashOut/model';
import type { CaseEntry, CollectionCase } from './collections/model';
import type { Business, BusinessMarks } from './businesses/model';
import type { BikDirectory, ListedBank } from './directory/model';
import type { Company, InnRecord, Passport, PersonProfile, Qualification, User } from './identity/model';
import type { Reservation } from './investing/model';
import type { Job, JobQueue, SetAsideItem } from './jobs';
import type { AccountBalance, Transaction } from './ledger';
import type { CreditMemo, Loan, LoanFile } from './loans/model';
import type { MarketOffer } from './market/model';
import type { Consent } from './papers/model';
import type { Position, Summary, SummaryArchive } from './portfolio/model';
import type { Release } from './release';
import type { ClientCount, ClosedDay, FeeSettings, LoanBookChange } from './reports/model';
import type {
  CollectionNote,
  Holder,
  LoanJournal,
  StoredInstallment,
  StoredSchedule,
} from './servicing/model';
import type { Restructuring } from './servicing/restructuring';
import type { AuditEntry } from './staff/auditEntry';
import type { Operator, StaffMember } from './staff/model';
import type { StandingWithdrawal } from './standingWithdrawal/model';
import type { PlatformStats } from './stats/model';
import type { TaxPeriod, TaxRecord, TaxSettings } from './tax/model';
import type { BorrowerStatements, StatementAnalysis } from './underwriting/model';
import type { Wallet } from './wallet/model';
import type { WorkingCalendar } from './workingDays';

/** Each Firestore collection, and what it holds. Every document repeats its own id. */
export interface Documents {
  users: User;
  profiles: PersonProfile;
  passports: Passport;
  companies: Company;
  innClaims: InnRecord;
  qualifications: Qualification;
  consents: Consent;
  preferences: Preferences;
  notifications: UserNotification;

  wallets: Wallet;
  standingWithdrawals: StandingWithdrawal;
  cashOuts: CashOut;
  transactions: Transaction;
  houseAccounts: AccountBalance;
  loanAccounts: AccountBalance;
  auditRuns: AuditRun;
  auditFindings: AuditFinding;
  feeSettings: FeeSettings;
  closedDays: ClosedDay;
  loanChanges: LoanBookChange;
  clientCounts: ClientCount;

  taxSettings: TaxSettings;
  taxPeriods: TaxPeriod;
  taxRecords: TaxRecord;

  businesses: Business;
  businessMarks: BusinessMarks;
  loans: Loan;
  loanFiles: LoanFile;
  creditMemos: CreditMemo;
  borrowerStatements: BorrowerStatements;
  statementAnalyses: StatementAnalysis;
  reservations: Reservation;
  baskets: Basket;
  autoInvestSettings: AutoInvestSettings;
  loanJournals: LoanJournal;
  schedules: StoredSchedule;
  repayments: StoredInstallment;
  restructurings: Restructuring;
  collectionNotes: CollectionNote;
  collectionCases: CollectionCase;
  caseEntries: CaseEntry;
  holders: Holder;
  positions: Position;
  summaries: Summary;
  summaryArchives: SummaryArchive;
  marketOffers: MarketOffer;

  references: PaymentReference;
  bankPayments: BankPayment;
  statementImports: StatementImport;
  statementParts: StatementPart;
  payouts: Payout;
  payoutBatches: PayoutBatch;
  reconciliations: Reconciliation;
  banks: ListedBank;
  directory: BikDirectory;

  staff: StaffMember;
  approvals: Proposal;
  auditTrail: AuditEntry;
  jobs: Job;
  jobQueues: JobQueue;
  setAside: SetAsideItem;
  platform: PlatformStats;
  settings: Operator;
  release: Release;
  /** `calendar/workingDays`: public, and edited by staff. */
  calendar: WorkingCalendar & { id: string };
}

export type CollectionName = keyof Documents;

export const FUNCTIONS_REGION = 'europe-west1';
