import type { StatsRefusal } from '@lepta/domain';
import type { RefusalWording } from './wording';

export const statsRefusals: RefusalWording<StatsRefusal> = {};
