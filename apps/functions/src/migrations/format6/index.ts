import type { Migration } from '../../core/formats/migration';
import { actualReturnPasses } from './actualReturn';
import { markUnfoldedRows } from './unfoldedRows';
import { withholdingPasses } from './withholding';
import { openLoanBook } from './reports';

export const format6: Migration = {
  format: 6,
  passes: [markUnfoldedRows, ...openLoanBook, ...withholdingPasses, ...actualReturnPasses],
};
