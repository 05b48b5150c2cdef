import type { StaffRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const staffRefusals: RefusalWording<StaffRefusal> = {};
