import * as z from 'zod';
import { addDays, type Day } from '../calendar';
import { answers, direct, documentId, messageLanguage, once } from '../commands/define';
import { blankAsNull, dateInput, problem, textInput } from '../inputs';
import { kopecks, type Kopecks } from '../money';
import type { PaperFile } from '../papers/contract';
import { CALL_OUTCOMES } from './model';

/** A promise or the next call is at most so many days ahead, so that no loan drops out of sight. */
const FOLLOW_UP_WITHIN_DAYS = 30;
const LONGEST_PRIVATE_NOTE = 1000;

export type CollectionsRefusal =
  | { reason: 'follow-up-out-of-range'; field: 'promisedDate' | 'nextCallDate'; latest: Day }
  | { reason: 'promise-exceeds-debt'; debt: Kopecks }
  | { reason: 'holders-being-updated' };

export const latestFollowUp = (today: Day): Day => addDays(today, FOLLOW_UP_WITHIN_DAYS);

const aboutLoan = z.object({ loanId: documentId });
const inLanguage = aboutLoan.extend({ language: messageLanguage });
const privateNote = textInput(LONGEST_PRIVATE_NOTE);

const call = aboutLoan
  .extend({
    outcome: z.enum(CALL_OUTCOMES),
    privateNote: blankAsNull(privateNote),
    promisedAmount: kopecks.nullish(),
    promisedDate: blankAsNull(dateInput),
    nextCallDate: blankAsNull(dateInput),
  })
  .refine((each) => !each.promisedDate || each.promisedAmount, {
    path: ['promisedAmount'],
    error: problem('required'),
  })
  .refine((each) => !each.promisedAmount || each.promisedDate, {
    path: ['promisedDate'],
    error: problem('required'),
  })
  .refine((each) => !each.promisedAmount || each.outcome === 'reached', {
    path: ['outcome'],
    error: problem('invalid'),
  });

export const collectionsCommands = {
  /** Whoever logs a call takes a case that nobody is on. */
  logCall: once(['credit'], call),
  addPrivateNote: once(['credit'], aboutLoan.extend({ privateNote })),
  takeCase: once(['credit'], aboutLoan),
  releaseCase: once(['credit'], aboutLoan),
  /** Neither file is stored, and each leaves an entry in the audit trail. */
  printDemand: direct(['credit'], inLanguage, answers<PaperFile>()),
  exportLenders: direct(['credit'], inLanguage, answers<PaperFile>()),
};
