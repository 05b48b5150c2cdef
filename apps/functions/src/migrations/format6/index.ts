import type { Migration } from '../../core/formats/migration';
import { actualReturnPasses } from './actualReturn';
import { withholdingPasses } from './withholding';

export const format6: Migration = {
  format: 6,
  passes: [...withholdingPasses, ...actualReturnPasses],
};
