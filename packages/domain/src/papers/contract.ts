import * as z from 'zod';
import { day } from '../calendar';
import { answers, direct, documentId, messageLanguage } from '../commands/define';
import { HISTORY_KINDS, type ExportedRow, type HistoryKind } from '../history/entries';
import { LEGAL_TEXTS } from './model';
import { CONTRACT_KINDS, MAX_CONTRACTS_A_PAGE, type RegisteredContract } from './register';

export const PAPERS_AN_HOUR = 60;
/** How long the server may take over one paper. */
export const PAPER_SECONDS = 300;
/** Once a day's repayments are folded. */
export const MAX_STATEMENT_LINES = 20_000;
const EXPORT_PAGE_ROWS = 5000;
export const EXPORT_PAGES_AN_HOUR = 300;

export type PapersRefusal =
  | { reason: 'legal-texts-changed' }
  | { reason: 'app-outdated' }
  | { reason: 'period-reversed' }
  | { reason: 'statement-too-long' }
  | { reason: 'too-many-exports' }
  | { reason: 'too-many-papers'; limit: number };

const paper = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('legal'), text: z.enum(LEGAL_TEXTS), version: z.int().optional() }),
  z.object({ kind: z.literal('position'), positionId: documentId }),
  z.object({ kind: z.literal('loan'), loanId: documentId }),
  z.object({ kind: z.literal('statement'), from: day, to: day }),
  z.object({ kind: z.literal('months'), from: day, to: day }),
  z.object({ kind: z.enum(['year', 'tax']), year: z.int().min(2000).max(2200) }),
]);

export type PaperRequest = z.output<typeof paper>;

export interface PaperFile {
  fileName: string;
  base64: string;
}

const historyCursor = z.object({ createdAt: z.int(), id: documentId });

export type HistoryCursor = z.output<typeof historyCursor>;

const contractsCursor = z.object({
  at: z.union([day, z.int()]),
  loanId: documentId.nullish(),
  id: documentId,
});

export interface ContractsPage {
  contracts: RegisteredContract[];
  next: z.output<typeof contractsCursor> | null;
  /** How many the period has. Only the first page says. */
  total: number | null;
}

export const papersCommands = {
  /** Names the version that the client was shown, which an old app may have wrong. */
  acceptLegalText: direct('client', z.object({ text: z.enum(LEGAL_TEXTS), version: z.int() })),
  renderPaper: direct('client', z.object({ paper, language: messageLanguage }), answers<PaperFile>()),
  /** Pass `next` as `after` until it is null. A short page is not the end. */
  readHistory: direct(
    'investor',
    z.object({
      kind: z.enum(Object.keys(HISTORY_KINDS) as HistoryKind[]),
      period: z.object({ from: day, to: day }).nullable(),
      after: historyCursor.nullish(),
      limit: z.int().min(1).max(EXPORT_PAGE_ROWS).default(EXPORT_PAGE_ROWS),
    }),
    answers<{ rows: ExportedRow[]; next: HistoryCursor | null }>(),
  ),
  /** The register of contracts, oldest first. It is paged as `readHistory` is. */
  readContracts: direct(
    ['compliance', 'treasury'],
    z.object({
      contractKind: z.enum(CONTRACT_KINDS),
      fromDay: day,
      toDay: day,
      after: contractsCursor.nullish(),
      limit: z.int().min(1).max(MAX_CONTRACTS_A_PAGE).default(50),
    }),
    answers<ContractsPage>(),
  ),
};
