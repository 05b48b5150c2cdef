import type { PapersRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const papersRefusals: RefusalWording<PapersRefusal> = {};
