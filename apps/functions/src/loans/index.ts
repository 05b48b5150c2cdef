import type { loansCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { acceptTerms, changePayoutAccount } from './acceptance';
import { applyForLoan, withdrawApplication } from './application';
import { saveMemo } from './memo';
import { answerQuestion, askBorrower } from './questions';
import { offerTerms, publishLoan, rejectApplication, stopFundraising } from './review';

export const loans = (): Subject<typeof loansCommands> => ({
  handlers: {
    applyForLoan,
    withdrawApplication,
    askBorrower,
    answerQuestion,
    saveMemo,
    offerTerms,
    rejectApplication,
    acceptTerms,
    publishLoan,
    stopFundraising,
    changePayoutAccount,
  },
  jobs: {},
});
