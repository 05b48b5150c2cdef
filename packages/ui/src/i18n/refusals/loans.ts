import type { LoansRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const loansRefusals: RefusalWording<LoansRefusal> = {};
