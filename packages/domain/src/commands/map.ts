import type { z } from 'zod';
import { accountCommands } from '../account/contract';
import { approvalsCommands } from '../approvals/contract';
import { auditCommands } from '../audit/contract';
import { authCommands } from '../auth/contract';
import { autoInvestCommands } from '../autoInvest/contract';
import { bankCommands } from '../bank/contract';
import { basketCommands } from '../baskets/contract';
import { businessesCommands } from '../businesses/contract';
import { cashOutCommands } from '../cashOut/contract';
import { collectionsCommands } from '../collections/contract';
import { directoryCommands } from '../directory/contract';
import { identityCommands } from '../identity/contract';
import { investingCommands } from '../investing/contract';
import { loansCommands } from '../loans/contract';
import { marketCommands } from '../market/contract';
import { papersCommands } from '../papers/contract';
import { reportsCommands } from '../reports/contract';
import { servicingCommands } from '../servicing/contract';
import { staffCommands } from '../staff/contract';
import { standingWithdrawalCommands } from '../standingWithdrawal/contract';
import { underwritingCommands } from '../underwriting/contract';
import { walletCommands } from '../wallet/contract';
import type { Done, envelope, Quoted } from './define';

/** Every command: its kind, who may call it, what it needs, its input and its answer. */
export const commands = {
  ...authCommands,
  ...identityCommands,
  ...staffCommands,
  ...approvalsCommands,
  ...auditCommands,
  ...accountCommands,
  ...papersCommands,
  ...businessesCommands,
  ...loansCommands,
  ...underwritingCommands,
  ...investingCommands,
  ...autoInvestCommands,
  ...servicingCommands,
  ...collectionsCommands,
  ...marketCommands,
  ...basketCommands,
  ...walletCommands,
  ...standingWithdrawalCommands,
  ...cashOutCommands,
  ...bankCommands,
  ...directoryCommands,
  ...reportsCommands,
};

type Commands = typeof commands;

export type CommandName = keyof Commands;

export type CommandOfKind<Kind> = {
  [Name in CommandName]: Commands[Name]['kind'] extends Kind ? Name : never;
}[CommandName];

export type SecondedCommand = {
  [Name in CommandName]: Commands[Name] extends { seconded: true } ? Name : never;
}[CommandName];

export const commandNames = Object.keys(commands) as CommandName[];

/** A command's own input, as a caller writes it. */
export type InputOf<Name extends CommandName> = z.input<Commands[Name]['input']>;
/** The same, as its handler receives it. */
export type ParsedOf<Name extends CommandName> = z.output<Commands[Name]['input']>;
export type ResultOf<Name extends CommandName> = NonNullable<Commands[Name]['types']>['result'];
export type QuoteOf<Name extends CommandName> = NonNullable<Commands[Name]['types']>['quote'];

/** What goes over the wire. */
export type RequestOf<Name extends CommandName> = Commands[Name]['kind'] extends 'direct'
  ? InputOf<Name>
  : InputOf<Name> & z.input<typeof envelope>;

/** What comes back. */
export type ReplyOf<Name extends CommandName> = Commands[Name]['kind'] extends 'confirmed'
  ? Quoted<QuoteOf<Name>> | Done<ResultOf<Name>>
  : ResultOf<Name>;
