import * as z from 'zod';
import { answers, confirmed, direct, documentId } from '../commands/define';
import { kopecks, kopecksOrZero, type Kopecks, type Percent } from '../money';

/** When an investment's refusal names an amount that another rule forbids: the most that would do, or 0. */
export interface Tighter {
  largest?: Kopecks;
}

export type InvestingRefusal =
  | { reason: 'loan-not-open' }
  | { reason: 'own-loan' }
  | ({ reason: 'below-minimum'; minimum: Kopecks } & Tighter)
  | ({ reason: 'exceeds-remainder'; maximum: Kopecks } & Tighter)
  /** The nearest amounts that would do. One that would break another rule is null. */
  | ({ reason: 'remainder-too-small'; lower: Kopecks | null; upper: Kopecks | null } & Tighter)
  | ({ reason: 'yearly-limit'; remaining: Kopecks } & Tighter)
  | ({ reason: 'per-loan-maximum'; maximum: Kopecks; remaining: Kopecks } & Tighter)
  | { reason: 'no-reservation' };

interface InvestmentQuote {
  amount: Kopecks;
  companyName: string;
  rate: Percent;
  termMonths: number;
}

export const investingCommands = {
  invest: confirmed(
    'investor',
    z.object({ loanId: documentId, amount: kopecks }),
    answers<{ reserved: Kopecks; funded: boolean }, InvestmentQuote>(),
    { needs: 'legal-texts' },
  ),
  cancelReservation: confirmed(
    'investor',
    z.object({ loanId: documentId }),
    answers<{ refunded: Kopecks }, { amount: Kopecks; companyName: string }>(),
  ),
  /** Replaces this year's figure, so a repeat changes nothing. */
  declareOtherInvestments: direct('investor', z.object({ amount: kopecksOrZero }), answers(), {
    needs: 'good-standing',
  }),
};
