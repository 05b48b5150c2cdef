import { isIssued, refuse, type CollectionNote } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { newId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import { addEvent } from './revise';

function addNote(work: Work, note: Pick<CollectionNote, 'loanId' | 'date' | 'text'>): void {
  work.create('collectionNotes', { id: newId(), ...note, createdAt: work.now });
}

export const postDefault: Handler<'postDefault'> = async (work, { loanId, reason }) => {
  const loan = await work.need('loans', loanId);
  if (!isIssued(loan) || loan.status !== 'overdue') refuse({ reason: 'loan-not-overdue' });
  const { state } = await addEvent(work, loanId, { kind: 'default', date: work.today });
  if (state.status !== 'default') refuse({ reason: 'loan-not-overdue' });
  addNote(work, { loanId, date: work.today, text: reason });
  return null;
};

export const addCollectionNote: Handler<'addCollectionNote'> = async (work, note) => {
  const loan = await work.need('loans', note.loanId);
  if (!isIssued(loan) || !['overdue', 'default'].includes(loan.status))
    refuse({ reason: 'loan-not-overdue' });
  if (note.date < loan.issuedAt || note.date > work.today) refuse({ reason: 'note-date-out-of-range' });
  addNote(work, note);
  return null;
};

export const endCollection: Handler<'endCollection'> = async (work, { loanId }) => {
  const loan = await work.need('loans', loanId);
  if (!isIssued(loan) || loan.status !== 'default' || loan.servicing.collectionEndedAt)
    refuse({ reason: 'loan-not-in-collection' });
  await addEvent(work, loanId, { kind: 'collection-end', date: work.today });
  return null;
};
