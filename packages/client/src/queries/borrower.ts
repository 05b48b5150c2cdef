import type { ListSpec } from '../specs';

export const loanFilesOfBorrower = (borrowerId: string): ListSpec<'loanFiles'> => ({
  collection: 'loanFiles',
  where: [['borrowerId', '==', borrowerId]],
});

export const restructuringsOfBorrower = (borrowerId: string): ListSpec<'restructurings'> => ({
  collection: 'restructurings',
  where: [['borrowerId', '==', borrowerId]],
});

/** The transfers that send a loan's excess back to its borrower. */
export const excessPayoutsOf = (loan: { id: string; borrowerId: string }): ListSpec<'payouts'> => ({
  collection: 'payouts',
  where: [
    ['userId', '==', loan.borrowerId],
    ['loanId', '==', loan.id],
    ['kind', '==', 'excess'],
  ],
});
