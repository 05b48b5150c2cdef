import * as z from 'zod';
import type { Instant } from '../calendar';
import type { StaffRole } from '../staff/model';

export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The id of a document that a command names. It can hold no path separator. */
export const documentId = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/**
 * Who may call: anyone; a client, with a role or not yet; a client in one role; any
 * member of staff; or staff who hold one of the listed roles. An admin holds every staff role.
 */
export type Access = 'anyone' | 'client' | 'investor' | 'borrower' | 'staff' | readonly StaffRole[];

export const isForStaff = (access: Access): access is 'staff' | readonly StaffRole[] =>
  access === 'staff' || typeof access === 'object';

/**
 * What a client must have, beyond access.
 * - `good-standing`: an approved identity check, and an account that is neither frozen nor closed.
 * - `legal-texts`: that, and the current legal texts accepted. It is for making a contract, never for taking
 *   money out.
 */
export type Need = 'good-standing' | 'legal-texts';

/**
 * - `direct` only reads, or is safe to repeat by nature.
 * - `once` carries a `requestId`; a repeat returns the stored result.
 * - `confirmed` is `once`, called first for a quote and a one-time code, then again with the code.
 */
type CommandKind = 'direct' | 'once' | 'confirmed';

/** Names the types that a command answers with. It exists for the compiler alone. */
export interface Answers<Result, Quote> {
  readonly types?: { result: Result; quote: Quote };
}

export const answers = <Result = null, Quote = never>(): Answers<Result, Quote> => ({});

export interface Command<
  Kind extends CommandKind = CommandKind,
  Input extends z.ZodType = z.ZodType,
  Result = unknown,
  Quote = unknown,
> extends Answers<Result, Quote> {
  readonly kind: Kind;
  readonly access: Access;
  readonly input: Input;
  readonly needs?: Need;
}

type Define<Kind extends CommandKind> = <Input extends z.ZodType, Result = null, Quote = never>(
  access: Access,
  input: Input,
  types?: Answers<Result, Quote>,
  options?: Pick<Command, 'needs'>,
) => Command<Kind, Input, Result, Quote>;

export const direct: Define<'direct'> = (access, input, _types, options) => ({
  kind: 'direct',
  access,
  input,
  ...options,
});
export const once: Define<'once'> = (access, input, _types, options) => ({
  kind: 'once',
  access,
  input,
  ...options,
});
export const confirmed: Define<'confirmed'> = (access, input, _types, options) => ({
  kind: 'confirmed',
  access,
  input,
  needs: 'good-standing',
  ...options,
});

export interface AwaitsApproval {
  status: 'awaits-approval';
  approvalId: string;
}

export const awaitsApproval = (reply: unknown): reply is AwaitsApproval =>
  (reply as Partial<AwaitsApproval> | null)?.status === 'awaits-approval';

type Seconded = { access: readonly StaffRole[]; seconded: true };

/**
 * A `once` command of staff that is carried out when a second member with the same access approves. `Figures`
 * are what that member is shown, before and after. Where one member is enough, it answers with `Result`.
 */
export const seconded = <Input extends z.ZodType, Result, Figures>(
  access: readonly StaffRole[],
  input: Input,
  _types: Answers<Result, Figures>,
): Command<'once', Input, Result | AwaitsApproval, Figures> & Seconded => ({
  kind: 'once',
  access,
  input,
  seconded: true,
});

export const CODE_LENGTH = 6;

export const oneTimeCode = z
  .string()
  .max(20)
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().length(CODE_LENGTH).regex(/^\d+$/));

export const messageLanguage = z
  .enum(LANGUAGES)
  .nullish()
  .transform((chosen) => chosen ?? 'ru');

/** What `once` and `confirmed` commands carry beside their own input. The callable SDK sends undefined as null. */
export const envelope = z.object({
  requestId: z.string().regex(/^[\w-]{1,80}$/),
  code: oneTimeCode.nullish(),
  language: messageLanguage,
});

export interface CodeSent {
  /** The masked phone or e-mail. */
  sentTo: string;
  resendInSeconds: number;
  expiresAt: Instant;
}

export type Quoted<Quote> = CodeSent & { status: 'code-sent'; quote: Quote };

export interface Done<Result> {
  status: 'done';
  result: Result;
}

/** The input of a command that takes none. */
export const noInput: z.ZodType<object, object> = z.object({});
