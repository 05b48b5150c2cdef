import type { MarketRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const marketRefusals: RefusalWording<MarketRefusal> = {};
