import * as z from 'zod';
import type { Instant } from '../calendar';
import { answers, direct, documentId, messageLanguage, once, seconded } from '../commands/define';
import {
  bankDetailsInput,
  bankNameInput,
  blankAsNull,
  companyInnInput,
  dateInput,
  kppInput,
  problem,
} from '../inputs';
import { kopecks } from '../money';
import type { PaperFile } from '../papers';
import type { TaxSettings } from '../tax/model';
import { NO_BANK_DETAILS, type Payee } from './model';
import { isTreasuryAccount } from './payer';

export type TaxDates = Pick<TaxSettings, 'startsOn' | 'endsOn'>;

export const NO_TREASURY: Required<Payee> = { name: '', inn: '', kpp: '', ...NO_BANK_DETAILS };

export type TaxDeskRefusal =
  | { reason: 'tax-days-past' }
  | { reason: 'no-treasury-details' }
  | { reason: 'treasury-changed' }
  | { reason: 'tax-period-not-closed' }
  | { reason: 'no-tax-to-pay' }
  | { reason: 'advance-not-needed' }
  | { reason: 'not-a-tax-return' }
  | { reason: 'tax-paid-again' }
  | { reason: 'too-many-register-parts'; retryAt: Instant };

export const taxDatesInput = z
  .object({ startsOn: blankAsNull(dateInput), endsOn: blankAsNull(dateInput) })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || startsOn <= endsOn, {
    path: ['endsOn'],
    error: problem('before-start'),
  });

export const treasuryInput = bankDetailsInput
  .safeExtend({ name: bankNameInput, inn: companyInnInput, kpp: kppInput })
  .refine(({ account }) => isTreasuryAccount(account), {
    path: ['account'],
    error: problem('treasury-account'),
  });

/** A whole CSV. `next` is the `after` of the following part, or null if this is the last. */
export interface RegisterPart extends PaperFile {
  rows: number;
  next: string | null;
}

const period = z.object({ periodId: documentId });
const treasury = ['treasury'] as const;

export const taxDeskCommands = {
  proposeTaxDates: seconded(treasury, taxDatesInput, answers<never, TaxDates>()),
  proposeTreasury: seconded(treasury, treasuryInput, answers<never, Required<Payee>>()),
  /**
   * Queues a payout of all that the period has left to pay. The year's last is due before it ends, so it takes an
   * `advance` from the operator's funds, which its tax repays.
   */
  payTax: once(
    treasury,
    period.extend({ advance: z.object({ amount: kopecks }).nullish() }),
    answers<{ payoutId: string }>(),
  ),
  exportTaxRegister: direct(
    treasury,
    period.extend({
      /** Adds up the year's periods to this one. */
      yearToDate: z.boolean().nullish(),
      after: z.string().max(12).nullish(),
      language: messageLanguage,
    }),
    answers<RegisterPart>(),
  ),
};
