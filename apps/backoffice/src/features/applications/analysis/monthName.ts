import { NBSP, type Month } from '@lepta/domain';
import type { Format } from '@lepta/ui';

/** `янв. 2027` */
export const monthName = (month: Month, format: Format): string =>
  `${format.shortMonth(month)}${NBSP}${month.slice(0, 4)}`;
