import type { Month } from '@lepta/domain';
import type { Format } from '@lepta/ui';

/** `янв. 2027` */
export const monthName = (month: Month, format: Format): string =>
  `${format.shortMonth(month)}\u00a0${month.slice(0, 4)}`;
