import type { Loan, LoanFile, Question } from './model';

/** The questions that wait for the borrower. None does once the application is decided or withdrawn. */
export const openQuestions = (loan: Pick<Loan, 'status'>, file: Pick<LoanFile, 'questions'>): Question[] =>
  loan.status === 'review' ? file.questions.filter(({ answer }) => answer === null) : [];
