import { overEach } from '../../core/formats/migration';

/** Auto-invest only ever makes the first investment in a loan, so every later one was by hand. */
export const findTopUps = overEach('reservations', async (work, reservation) => {
  const { id, investorId, loanId, amount, source, addedByHand } = reservation;
  if (source !== 'auto' || addedByHand) return;
  const rows = await work.list(
    work
      .collection('transactions')
      .where('userId', '==', investorId)
      .where('loanId', '==', loanId)
      .where('type', '==', 'invest'),
  );
  const [ticket] = rows.sort((one, other) => one.createdAt - other.createdAt);
  if (ticket && ticket.amount < amount)
    work.update('reservations', id, { addedByHand: amount - ticket.amount });
});
