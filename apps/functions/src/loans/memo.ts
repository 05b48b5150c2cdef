import type { Handler } from '../core/commands/handlers';

export const saveMemo: Handler<'saveMemo'> = async (work, { loanId, memo }, { staffName }) => {
  await work.need('loanFiles', loanId);
  work.set('creditMemos', { id: loanId, text: memo, savedAt: work.now, savedByName: staffName });
  return null;
};
