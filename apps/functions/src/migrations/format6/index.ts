import type { Migration } from '../../core/formats/migration';
import { withholdingPasses } from './withholding';

export const format6: Migration = {
  format: 6,
  passes: [...withholdingPasses],
};
