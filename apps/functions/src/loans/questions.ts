import { LOAN_LIMITS, openQuestions, refuse } from '@lepta/domain';
import type { Handler } from '../core/commands/handlers';
import { notifyAndSend } from '../core/messaging/notify';
import { newId } from '../core/store/ids';
import { ownLoan, underReview } from './application';

export const askBorrower: Handler<'askBorrower'> = async (work, { loanId, question: text }) => {
  const loan = underReview(await work.need('loans', loanId));
  const file = await work.need('loanFiles', loanId);
  const same = openQuestions(loan, file).find((each) => each.text === text);
  if (same) return { questionId: same.id };
  if (file.questions.length >= LOAN_LIMITS.questions)
    refuse({ reason: 'too-many-questions', most: LOAN_LIMITS.questions });

  const question = { id: newId(), text, askedAt: work.now, answer: null };
  work.update('loanFiles', loanId, { questions: [...file.questions, question] });
  notifyAndSend(work, loan.borrowerId, { kind: 'question-asked', loanId, companyName: loan.companyName });
  return { questionId: question.id };
};

export const answerQuestion: Handler<'answerQuestion'> = async (
  work,
  { loanId, questionId, answer: text },
  caller,
) => {
  const loan = await ownLoan(work, loanId, caller.id);
  const { questions } = await work.need('loanFiles', loanId);
  const question = questions.find(({ id }) => id === questionId) ?? refuse({ reason: 'not-found' });
  if (question.answer?.text === text) return null;
  // Staff may have acted on the first answer, so it stands.
  if (question.answer) refuse({ reason: 'question-answered' });
  underReview(loan);

  const answered = { ...question, answer: { text, sentAt: work.now } };
  work.update('loanFiles', loanId, {
    questions: questions.map((each) => (each === question ? answered : each)),
  });
  return null;
};
