import { overEach, type Pass } from '../../core/formats/migration';

/** Staff could offer only the sum and term that were asked. */
export const applicationPasses: Pass[] = [
  overEach('loanFiles', async (work, { id, asked }) => {
    if (asked) return;
    const { amount, termMonths } = await work.need('loans', id);
    work.update('loanFiles', id, { asked: { amount, termMonths }, declared: null, questions: [] });
  }),
  overEach('approvals', async (work, proposal) => {
    if (proposal.command !== 'offerTerms' || proposal.after.amount) return;
    const { amount, termMonths } = await work.need('loans', proposal.subjectId);
    const { before, after } = proposal;
    work.set('approvals', {
      ...proposal,
      before: before && { ...before, amount, termMonths },
      after: { ...after, amount, termMonths },
    });
  }),
];
