import { isPublished, leftToRaise, type LoanStatus } from '@lepta/domain';
import { pressing, type Demo, type Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

/** Of the loans in this status, the one with the most left to raise. */
const loanThatIs =
  (status: LoanStatus) =>
  async ({ store }: Demo) => {
    const loans = await store.list(store.collection('loans').where('status', '==', status));
    const [loan] = loans.filter(isPublished).sort((a, b) => leftToRaise(b) - leftToRaise(a));
    if (!loan) throw new Error(`The demo has no ${status} loan`);
    return `/loans/${loan.id}`;
  };

async function reservedLoan({ store, userId }: Demo) {
  const held = store
    .collection('reservations')
    .where('investorId', '==', userId)
    .where('status', '==', 'held');
  for (const { loanId } of await store.list(held)) {
    if ((await store.need('loans', loanId)).status === 'fundraising') return `/loans/${loanId}`;
  }
  throw new Error('The demo investor has no reservation to cancel');
}

const typeAmount =
  (amount: string): NonNullable<Scene['act']> =>
  (page, say) =>
    page.getByLabel(say('Сумма', 'Amount'), { exact: true }).fill(amount);

const openLoan = loanThatIs('fundraising');

export const scenes: Scene[] = [
  { ...investor, name: 'loans', path: '/loans', states: ['empty', 'loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'loans-filters',
    path: '/loans',
    act: (page, say) => page.getByRole('button', { name: say('Ставка', 'Rate'), exact: true }).click(),
  },
  {
    ...investor,
    name: 'loans-sort',
    path: '/loans',
    act: (page, say) => page.getByRole('button', { name: say('Сортировка', 'Sort') }).click(),
  },
  {
    ...investor,
    name: 'loan-detail',
    path: openLoan,
    act: typeAmount('1 000'),
    states: ['loading', 'error', 'offline'],
  },
  { ...investor, name: 'loan-detail-refused', path: openLoan, act: typeAmount('15 000') },
  {
    ...investor,
    name: 'loan-detail-payments',
    path: openLoan,
    async act(page, say) {
      await typeAmount('1 000')(page, say);
      await page.getByTestId('expected-payments').click();
    },
  },
  { ...investor, name: 'loan-detail-reserved', path: reservedLoan },
  { ...investor, name: 'loan-detail-missing', path: '/loans/missing' },
  { app: 'phone', as: 'fresh', name: 'loan-detail-unchecked', path: openLoan },
  { app: 'phone', as: 'pending', name: 'loan-detail-pending', path: openLoan },
  ...(['funded', 'active', 'overdue', 'default', 'repaid'] as const).map((status) => ({
    ...investor,
    name: `loan-detail-${status}`,
    path: loanThatIs(status),
  })),
  { ...investor, name: 'yearly-limit', path: '/yearly-limit', states: ['offline'] },
  {
    app: 'phone',
    as: 'empty',
    name: 'other-platforms',
    path: '/auto-invest',
    act: pressing('Сохранить и включить', 'Save and switch on'),
  },
  { ...investor, name: 'auto-invest', path: '/auto-invest', states: ['loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'auto-invest-market',
    path: '/auto-invest',
    async act(page, say) {
      await page.getByRole('switch', { name: say('Покупать на рынке', 'Buy on the market') }).check();
      await page.getByLabel(say('Цена до', 'Highest price')).fill('102');
    },
  },
  {
    ...investor,
    name: 'auto-invest-stalling',
    path: '/auto-invest',
    act: (page, say) => page.getByLabel(say('Доля макрорейтинга', 'Maximum share')).fill('25'),
  },
];
