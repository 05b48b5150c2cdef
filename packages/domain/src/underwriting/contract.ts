import * as z from 'zod';
import type { Day, Instant } from '../calendar';
import { answers, direct, documentId } from '../commands/define';
import { textInput } from '../inputs';

export const BORROWER_STATEMENT_LIMITS = {
  /** Of one file. */
  bytes: 15 * 2 ** 20,
  accounts: 10,
  /** Of all a borrower's files. */
  files: 60,
  payments: 200_000,
  uploadsADay: 100,
};

export type UnderwritingRefusal =
  | { reason: 'statement-file-too-large' }
  | { reason: 'statement-of-another-business'; inn: string }
  | { reason: 'statement-names-nobody' }
  | { reason: 'statement-not-in-rubles' }
  | { reason: 'statement-outside-period'; from: Day }
  | { reason: 'statement-in-use' }
  | { reason: 'too-many-statements' }
  | { reason: 'too-many-uploads'; retryAt: Instant };

export const underwritingCommands = {
  /** A file that has been added already changes nothing. */
  addBorrowerStatement: direct(
    'borrower',
    z.object({ fileName: textInput(255), base64: z.string() }),
    answers<{ fileId: string }>(),
    { needs: 'good-standing' },
  ),
  removeBorrowerStatement: direct('borrower', z.object({ fileId: documentId })),
};
