import { rubles } from '@lepta/domain';
import { expect } from 'vitest';
import { publishApplication } from '../../dev/driver/loans';
import { issueLoan } from '../../dev/driver/servicing';
import { readPaper } from '../support/papers';
import { test } from '../support/platform';
import { fundLoan } from '../support/servicing';
import { openFrozen, readFrozen } from './frozen';
import { migrateInSmallPages } from './migrating';

test('an application that was open in format 1 takes a question, and a counter-offer reaches its contract', async ({
  metered,
}) => {
  const frozen = readFrozen(1);
  const { credit, treasurer, borrower, company } = frozen.people;
  const loanId = frozen.loans.offered;
  const platform = await openFrozen(frozen, metered.connection);
  await migrateInSmallPages(platform);

  const { questionId } = await platform.call(credit, 'askBorrower', { loanId, question: 'Есть ли лизинг?' });
  await platform.call(borrower, 'answerQuestion', { loanId, questionId, answer: 'Нет' });
  const amount = rubles(600_000);
  await publishApplication(platform, credit, borrower, loanId, { amount, termMonths: 7, rating: 'C' });
  await fundLoan(platform, loanId, [{ investorId: company.id, amount }]);
  await issueLoan(platform, treasurer, loanId);

  expect(await platform.store.need('loanFiles', loanId)).toMatchObject({
    asked: { amount: rubles(750_000), termMonths: 12 },
    declared: null,
    questions: [{ answer: { text: 'Нет' } }],
  });
  const contract = await readPaper(platform, borrower, { kind: 'loan', loanId }, 'en');
  expect(contract).toMatch(/Amount 600\s000.*Fee withheld at issue 18\s000.*Term, months 7/s);
  expect(contract).not.toMatch(/750\s000/);
  expect(await platform.backend.audit()).toEqual([]);
});
