import type { AccountRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const accountRefusals: RefusalWording<AccountRefusal> = {};
