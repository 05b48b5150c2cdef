import { resultOf, rubles } from '@lepta/domain';
import { callSeconded } from '../../dev/driver/approvals';
import { repay } from '../../dev/driver/money';
import { addBorrower, addStaff } from '../../dev/driver/people';
import { readLoanState } from '../../dev/driver/servicing';
import { test as base } from './bank';
import { arrangeIssuedLoan, noticesTo, positionIdOf } from './servicing';

/** Due on the 1st from April: a Thursday, then a Saturday whose pay-by day is Tuesday 4 May. */
export const [FIRST, SECOND] = [4_394_00, 4_298_00];

/** The investor's fifth of the first, less 13% of its 148.80 ₽ of interest: in kopecks at the credit, then in rubles. */
export const FIRST_NET = { credited: FIRST / 5 - 19_34, settled: FIRST / 5 - 19_00 };

/** 36,500 ₽ at 24%, which is 24 ₽ a day, in ten equal parts of principal. The desk's investor holds a fifth. */
async function openLoan(platform, desk) {
  const { staff, investor } = desk;
  const { store, backend } = platform;
  const borrower = await addBorrower(platform, staff);
  const stakes = [[investor, rubles(7_300)], rubles(100), rubles(29_100)];
  const { id } = await arrangeIssuedLoan(platform, staff, stakes, {
    borrower,
    termMonths: 10,
    scheduleType: 'equalPrincipal',
  });
  const operatorFunds = await desk.house('operator');
  const positionId = positionIdOf({ id }, investor);
  const thenJobs = (call) => call.finally(backend.finishJobs);
  return {
    id,
    positionId,
    people: { staff, borrower, colleague: await addStaff(platform, ['credit']) },
    state: () => readLoanState(platform, id),
    stored: () => store.need('loans', id),
    position: () => store.need('positions', positionId),
    result: async (userId = investor.id) => resultOf(await store.need('summaries', userId)),
    operatorLoss: async () => operatorFunds - (await desk.house('operator')),
    told: async (kind, { id: userId } = borrower) =>
      (await noticesTo(platform, userId)).filter((notice) => notice.kind === kind),
    pay: (amount, date?) => thenJobs(repay(platform, staff, id, amount, date)),
    reverse: (paymentId) =>
      thenJobs(callSeconded(platform, staff, 'reversePayment', { paymentId, cause: 'Ошибка ввода' })),
  };
}

export const test = base.extend<{ loan: Awaited<ReturnType<typeof openLoan>> }>({
  loan: async ({ platform, desk }, provide) => provide(await openLoan(platform, desk)),
});
