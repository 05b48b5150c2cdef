import type { InvestingRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const investingRefusals: RefusalWording<InvestingRefusal> = {};
