import type {
  Approval,
  BankDetails,
  CommandName,
  Documents,
  Instant,
  Language,
  LendingHistory,
  Month,
  Party,
  Standing,
} from '@lepta/domain';

/** A one-time code that has been sent and not yet used. */
export interface SentCode {
  hash: string;
  sentAt: Instant;
  attempts: number;
  /** The rate counters that it is charged to until it is used. */
  counters: string[];
}

/** A document that holds a code. Firestore's TTL policy deletes it after `expireAt`. */
interface CodeHolder {
  id: string;
  code: SentCode | null;
  expireAt: Date | null;
}

/** One caller's one `requestId`. It is kept for good once done. */
export interface StoredRequest extends CodeHolder {
  command: CommandName;
  /** A digest of the command's name and parameters. */
  parameters: string;
  quote: unknown;
  done: boolean;
  result: unknown;
}

/** How far one migration has got. By the number of the format that it makes. */
export interface MigrationProgress {
  id: string;
  /** The index of the pass in hand. */
  pass: number;
  cursor: string | null;
  processed: number;
}

/** A client as a paper names them. A person has no `ogrn`. */
/** What was signed: by loan id for a loan, which its lenders share, and by position id for a market purchase. */
export interface SignedContract {
  id: string;
  textId: string;
  /** The borrower, or the buyer. */
  signer: Party;
  operatorName: string | null;
  /** How the claim stood when it was bought, and how many schedules its loan had on record. */
  purchase: { standing: Standing; schedules: number } | null;
}

/** A message to every admin. By a digest of its key, and kept, so that the key is never told again. */
export interface Alert {
  id: string;
  subject: string;
  text: string;
  delivery: 'waiting' | 'sent' | 'failed';
  /** Whom it goes to besides the admins. */
  alsoTo?: 'treasury';
  /** The members whom it has reached. */
  sentTo: string[];
  triedAt: Instant;
  createdAt: Instant;
}

/** The collections that only the server knows. */
interface ServerDocuments {
  /** By a digest of the phone or e-mail. */
  identifiers: { id: string; userId: string };
  /** One for each phone or e-mail, and one for each device that has signed in with it. */
  signInCodes: CodeHolder;
  requests: StoredRequest;
  rateCounters: { id: string; count: number; expireAt: Date };
  /** The last round, such as a day, that a scheduled function has done. */
  sweepMarks: { id: string; round: string };
  /** The part of the statistics that comes from one month's loans. */
  issueMonths: { id: Month; history: LendingHistory; readAt: Instant };
  alerts: Alert;
  migrations: MigrationProgress;
  /** From before format 4, which copies each into `approvals`. */
  bankDetailsApprovals: Approval & { bank: BankDetails };
  /** What is kept of a borrower's statement, by its file's id: gzipped JSON in base64. */
  statementDigests: { id: string; packed: string };
  contracts: SignedContract;
  /** By a digest of the clauses, so each wording is stored once and never changes. */
  contractTexts: { id: string; clauses: Record<Language, { heading: string; text: string }[]> };
}

export type Stored = Documents & ServerDocuments;
export type StoredName = keyof Stored;
