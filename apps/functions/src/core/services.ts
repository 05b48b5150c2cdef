import { SECOND, type Day, type Instant } from '@lepta/domain';
import type { EmailSender, SmsSender } from './messaging/senders';
import type { Connection } from './store/connection';
import type { Store } from './store/store';

/** The part of Firebase Authentication that the server uses. */
interface Accounts {
  createCustomToken(uid: string, claims: { epoch: number }): Promise<string>;
  revokeRefreshTokens(uid: string): Promise<void>;
}

/** Structured logs. Fields hold ids and reasons, never a client's details. */
interface Log {
  info(message: string, fields: object): void;
  error(message: string, fields: object): void;
}

export interface Tuning {
  /** Documents that a job walks before it records its progress. */
  pageSize: number;
  /** Orders or holders in one commit. */
  chunkSize: number;
  /** Commits that one job keeps in flight. */
  concurrency: number;
  /** A day with more ledger rows than this is added up by Firestore, and not fetched, as it closes. */
  quietDayRows: number;
  /** For how many milliseconds a server trusts its last look at the database's format. */
  formatLease: number;
}

export const DEFAULT_TUNING: Tuning = {
  pageSize: 6000,
  chunkSize: 100,
  concurrency: 8,
  // Fetching so few rows costs about as much as asking for each of a day's sums.
  quietDayRows: 100,
  formatLease: 5 * SECOND,
};

/** Everything outside the server's own code. The entry point hands it in. */
export interface Services {
  connection: Connection;
  accounts: Accounts;
  email: EmailSender;
  sms: SmsSender;
  clock(): Instant | Promise<Instant>;
  /** The key under which one-time codes are hashed. */
  codeSecret: string;
  log: Log;
  tuning: Tuning;
}

/** One call, job step or sweep. The clock is read once, at its start. */
export interface Context {
  services: Services;
  store: Store;
  now: Instant;
  today: Day;
}
