import { isUnfolded } from '@lepta/domain';
import { overEach } from '../../core/formats/migration';

export const markUnfoldedRows = overEach('transactions', (work, row) => {
  if (isUnfolded(row) && !row.unfolded) work.update('transactions', row.id, { unfolded: true });
});
