import * as z from 'zod';
import type { CommandName, ParsedOf } from '../commands/map';
import type { CollectionName, Documents } from '../documents';
import { TAX_SETTINGS_ID } from '../tax/model';

type RecordOf<Name extends CommandName> = (input: ParsedOf<Name>) => readonly [CollectionName, string];

/** The commands that take `seen`, each with the record that it acts on. Whoever may call one may read that record. */
export const SEEN_RECORDS = {
  approveKyc: ({ userId }) => ['users', userId],
  rejectKyc: ({ userId }) => ['users', userId],
  approveQualification: ({ userId }) => ['qualifications', userId],
  rejectQualification: ({ userId }) => ['qualifications', userId],
  saveMemo: ({ loanId }) => ['creditMemos', loanId],
  offerTerms: ({ loanId }) => ['loans', loanId],
  publishLoan: ({ loanId }) => ['loans', loanId],
  rejectApplication: ({ loanId }) => ['loans', loanId],
  orderLoanPayout: ({ loanId }) => ['loanFiles', loanId],
  proposeRestructuring: ({ loanId }) => ['restructurings', loanId],
  declineRestructuring: ({ loanId }) => ['restructurings', loanId],
  takeCase: ({ loanId }) => ['collectionCases', loanId],
  releaseCase: ({ loanId }) => ['collectionCases', loanId],
  setStaffRoles: ({ staffId }) => ['staff', staffId],
  saveOperator: () => ['settings', 'operator'],
  saveTariff: () => ['settings', 'operator'],
  proposeBankDetails: () => ['settings', 'operator'],
  proposeFeeAccount: () => ['feeSettings', 'operator'],
  proposeTaxDates: () => ['taxSettings', TAX_SETTINGS_ID],
  proposeTreasury: () => ['taxSettings', TAX_SETTINGS_ID],
  saveCalendarYear: () => ['calendar', 'workingDays'],
} as const satisfies { [Name in CommandName]?: RecordOf<Name> };

type Fields<Document> = { [Field in keyof Document]?: Document[Field] | null };

/** Fields of a command's record as its caller saw them. One that is absent is null. */
export type SeenOf<Name extends CommandName> = Name extends keyof typeof SEEN_RECORDS
  ? Fields<Documents[ReturnType<(typeof SEEN_RECORDS)[Name]>[0]]>
  : never;

export const seenInput = z.object({ seen: z.record(z.string(), z.unknown()).nullish() });
