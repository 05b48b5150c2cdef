import type { BankRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const bankRefusals: RefusalWording<BankRefusal> = {};
