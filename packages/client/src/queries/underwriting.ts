import type { DocumentSpec } from '../specs';

export const statementsOfBorrower = (borrowerId: string): DocumentSpec<'borrowerStatements'> => ({
  collection: 'borrowerStatements',
  id: borrowerId,
});

export const statementAnalysisOf = (loanId: string): DocumentSpec<'statementAnalyses'> => ({
  collection: 'statementAnalyses',
  id: loanId,
});
