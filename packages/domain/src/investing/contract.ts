import * as z from 'zod';
import { answers, confirmed, direct, documentId } from '../commands/define';
import { kopecks, kopecksOrZero, type Kopecks, type Percent } from '../money';

export type InvestingRefusal =
  | { reason: 'loan-not-open' }
  | { reason: 'own-loan' }
  | { reason: 'below-minimum'; minimum: Kopecks }
  | { reason: 'exceeds-remainder'; maximum: Kopecks }
  /** The nearest amounts that would do. There is no lower one when it would be under the minimum. */
  | { reason: 'remainder-too-small'; lower: Kopecks | null; upper: Kopecks }
  | { reason: 'yearly-limit'; remaining: Kopecks }
  | { reason: 'per-loan-maximum'; maximum: Kopecks; remaining: Kopecks }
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
