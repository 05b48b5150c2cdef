import { loanFileOf, statementAnalysisOf, useDocument } from '@lepta/client';
import type { LoanFile, StatementAnalysis } from '@lepta/domain';
import { loadedTogether, type Loadable } from '@lepta/ui';

/** What the borrower has supplied with an application. */
export const useCreditFile = (
  loanId: string,
): Loadable<{ file: LoanFile | null; analysis: StatementAnalysis | null }> =>
  loadedTogether(
    useDocument(loanFileOf(loanId)),
    useDocument(statementAnalysisOf(loanId)),
    (file, analysis) => ({ file, analysis }),
  );
