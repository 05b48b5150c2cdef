import type { AutoInvestRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const autoInvestRefusals: RefusalWording<AutoInvestRefusal> = {};
