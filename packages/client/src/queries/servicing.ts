import type { ListSpec } from '../specs';

export const collectionNotesOf = (loanId: string): ListSpec<'collectionNotes'> => ({
  collection: 'collectionNotes',
  where: [['loanId', '==', loanId]],
  orderBy: [
    ['date', 'desc'],
    ['createdAt', 'desc'],
  ],
});
