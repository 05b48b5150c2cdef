import * as z from 'zod';
import { answers, direct, documentId } from '../commands/define';
import type { RecordedLoan } from './model';

export interface NamedLoan extends RecordedLoan {
  businessId: string;
  /** A proprietor's too. */
  companyName: string;
}

/** Published loans on any account, newest first. `trackRecord` adds either list up. */
export interface BorrowerRecords {
  company: NamedLoan[];
  /** Those that this person applied for, whether for this business or another. */
  representative: NamedLoan[];
}

export const businessesCommands = {
  /** The other loans of an application's business, and of its representative. */
  borrowerRecords: direct(['credit'], z.object({ loanId: documentId }), answers<BorrowerRecords>()),
};
