import * as z from 'zod';
import { day } from '../calendar';
import { answers, direct, documentId, messageLanguage } from '../commands/define';
import { LEGAL_TEXTS } from './model';

export const PAPERS_AN_HOUR = 60;
/** How long the server may take over one paper. */
export const PAPER_SECONDS = 120;
/** Operations in one statement, and lines once a day's repayments are folded. */
export const STATEMENT_LIMITS = { operations: 100_000, lines: 10_000 };

export type PapersRefusal =
  | { reason: 'legal-texts-changed' }
  | { reason: 'app-outdated' }
  | { reason: 'period-reversed' }
  | { reason: 'statement-too-long' }
  | { reason: 'too-many-papers'; limit: number };

const paper = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('legal'), text: z.enum(LEGAL_TEXTS) }),
  z.object({ kind: z.literal('position'), positionId: documentId }),
  z.object({ kind: z.literal('loan'), loanId: documentId }),
  z.object({ kind: z.literal('statement'), from: day, to: day }),
  z.object({ kind: z.literal('year'), year: z.int().min(2000).max(2200) }),
]);

export type PaperRequest = z.output<typeof paper>;

interface PaperFile {
  fileName: string;
  base64: string;
}

export const papersCommands = {
  /** Names the version that the client was shown, which an old app may have wrong. */
  acceptLegalText: direct('client', z.object({ text: z.enum(LEGAL_TEXTS), version: z.int() })),
  renderPaper: direct('client', z.object({ paper, language: messageLanguage }), answers<PaperFile>()),
};
