import type { Rating } from '../loans/model';
import type { Kopecks, Percent } from '../money';

/** By uid. Its owner may write `enabled: false`, and nothing else. */
export interface AutoInvestSettings {
  id: string;
  userId: string;
  enabled: boolean;
  amountPerLoan: Kopecks;
  minRate: Percent;
  ratings: Rating[];
  maxMacroShare: Percent;
  maxTermMonths: number;
  reserve: Kopecks;
}

export type AutoInvestTask = never;
