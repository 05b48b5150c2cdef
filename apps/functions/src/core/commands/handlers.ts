import type {
  AwaitsApproval,
  CommandName,
  CommandOfKind,
  ParsedOf,
  QuoteOf,
  ResultOf,
  SecondedCommand,
  StaffRole,
  User,
} from '@lepta/domain';
import type { Localised } from '../messaging/senders';
import type { Context } from '../services';
import type { Work } from '../store/work';
import type { Confirmation } from './confirmation';

/** What the transport knows of a caller. */
export interface Credentials {
  uid: string | null;
  /** The session epoch in the caller's token. */
  epoch: number;
  /** Milliseconds since the caller signed in. */
  sessionAge: number;
  address: string;
}

/** A caller who has passed the command's access check. */
export interface Caller {
  id: string;
  address: string;
  /** Null for staff, and for commands that anyone may call. */
  user: User | null;
  staffName: string;
  staffRoles: StaffRole[];
}

/** A money action that has passed every rule. Deciding drafts nothing; `apply` does. */
export interface Decision<Quote, Result> {
  /** What the user agrees to. If it differs when the code comes back, the action is refused. */
  quote: Quote;
  /** Names the action and amount in the code's message. It comes from `codeFor`. */
  purpose: Localised;
  /** Where the code goes, if not to the client's sign-in. */
  sendTo?: string;
  apply(): Result | Promise<Result>;
}

export type DirectHandler<Input, Result> = (
  context: Context,
  input: Input,
  caller: Caller,
) => Promise<Result>;

/** Runs in a transaction, which also stores the result and, for staff, the audit entry. */
export type OnceHandler<Input, Result> = (work: Work, input: Input, caller: Caller) => Promise<Result>;

export interface ConfirmedHandler<Input, Quote, Result> {
  /** Runs once for each request for a code, where deciding costs enough to need a limit of its own. */
  beforeQuote?(context: Context, user: User): Promise<void>;
  decide(work: Work, input: Input, user: User): Promise<Decision<Quote, Result>>;
  /**
   * It reads the client's wallet and changes their summary. A payout locks the summary first, so the transaction
   * does too, or each would wait for the other.
   */
  changesSummary?: true;
  /** Replaces the usual transaction. It must call `confirmation.redeem` in the unit of work that it commits. */
  commit?(
    context: Context,
    input: Input,
    confirmation: Confirmation<Result>,
  ): ReturnType<Confirmation<Result>['redeem']>;
}

/** A staff action that has passed every rule, and needs a second member. Deciding drafts nothing; `apply` does. */
export interface Proposed<Figures, Result> {
  subject: { id: string; name: string };
  /** The record as it stands. If this differs when the second member approves, the proposal lapses. */
  basis: unknown;
  before: Figures;
  after: Figures;
  /** This case needs no second member, and is carried out at once. */
  alone?: boolean;
  /** `approver` is null when it is carried out alone. */
  apply(approver: Caller | null): Result | Promise<Result>;
}

/** Runs when the command is proposed, and again when it is approved. */
export type SecondedHandler<Input, Figures, Result> = (
  work: Work,
  input: Input,
  author: Pick<Caller, 'id' | 'staffName'>,
) => Promise<Proposed<Figures, Result>>;

/** A command that always waits for approval has no result of its own. */
type OrNull<Result> = [Result] extends [never] ? null : Result;

export type Handler<Name extends CommandName> =
  Name extends CommandOfKind<'confirmed'>
    ? ConfirmedHandler<ParsedOf<Name>, QuoteOf<Name>, ResultOf<Name>>
    : Name extends SecondedCommand
      ? SecondedHandler<ParsedOf<Name>, QuoteOf<Name>, OrNull<Exclude<ResultOf<Name>, AwaitsApproval>>>
      : Name extends CommandOfKind<'once'>
        ? OnceHandler<ParsedOf<Name>, ResultOf<Name>>
        : DirectHandler<ParsedOf<Name>, ResultOf<Name>>;
