import type { LoanStatus } from '@lepta/domain';
import { pressing, type Demo, type Scene } from '../support/scene';

const ownLoan =
  (status: LoanStatus, path: string) =>
  async ({ store, userId }: Demo) => {
    const [loan] = await store.list(
      store.collection('loans').where('borrowerId', '==', userId).where('status', '==', status),
    );
    return path.replace(':id', loan!.id);
  };

async function offeredRestructuring({ store, userId }: Demo) {
  const talks = await store.list(store.collection('restructurings').where('borrowerId', '==', userId));
  return `/restructuring/${talks.find(({ status }) => status === 'offered')!.id}`;
}

const typing =
  (ru: string, en: string, text: string): Scene['act'] =>
  (page, say) =>
    page.getByRole('textbox', { name: say(ru, en) }).fill(text);

const toBusinessStep: NonNullable<Scene['act']> = async (page, say) => {
  await page.getByRole('textbox', { name: say('Цель займа', 'Purpose') }).fill('Вторая печь');
  await page.getByRole('button', { name: say('Продолжить', 'Continue') }).click();
};

const screens: Omit<Scene, 'app'>[] = [
  {
    name: 'statistics-explained',
    as: null,
    path: '/welcome',
    act: pressing('Как мы считаем', 'How we count'),
  },
  { name: 'my-loan', as: 'borrower', path: '/my-loan', states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'my-loan-list', as: 'borrower', path: '/my-loan', act: pressing('Все займы', 'All loans') },
  ...['founder', 'review', 'offered', 'raising', 'funded'].map((as) => ({
    name: `my-loan-${as}`,
    as,
    path: '/my-loan',
  })),
  { name: 'application', as: 'applicant', path: '/application' },
  { name: 'application-business', as: 'applicant', path: '/application', act: toBusinessStep },
  {
    name: 'application-region',
    as: 'applicant',
    path: '/application',
    async act(page, say) {
      await toBusinessStep(page, say);
      await page.getByRole('button', { name: say('Регион', 'Region') }).click();
    },
  },
  {
    name: 'application-statements',
    as: 'applicant',
    path: '/application',
    async act(page, say) {
      await toBusinessStep(page, say);
      await page.getByRole('button', { name: say('Отрасль', 'Industry') }).click();
      await page.getByRole('radio', { name: say('Производство', 'Manufacturing') }).click();
      for (const [index, text] of ['6', '48 000 000', '5 200 000', '0'].entries())
        await page.getByRole('textbox').nth(index).fill(text);
      await page.getByRole('button', { name: say('Продолжить', 'Continue') }).click();
    },
  },
  { name: 'terms', as: 'offered', path: ownLoan('review', '/terms/:id'), states: ['loading', 'error'] },
  {
    name: 'terms-schedule',
    as: 'offered',
    path: ownLoan('review', '/terms/:id'),
    act: pressing('Предварительный график', 'Provisional schedule'),
  },
  { name: 'payout-account', as: 'funded', path: ownLoan('funded', '/payout-account/:id') },
  { name: 'schedule', as: 'borrower', path: '/schedule', states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'schedule-overdue', as: 'late', path: '/schedule' },
  { name: 'schedule-default', as: 'defaulted', path: '/schedule' },
  { name: 'payment-paid', as: 'borrower', path: ownLoan('active', '/payment/:id/1') },
  { name: 'payment-payoff', as: 'borrower', path: ownLoan('active', '/payment/:id/payoff') },
  { name: 'payment-arrears', as: 'late', path: ownLoan('overdue', '/payment/:id/arrears') },
  { name: 'payment-default', as: 'defaulted', path: ownLoan('default', '/payment/:id/4') },
  {
    name: 'early-repayment',
    as: 'borrower',
    path: ownLoan('active', '/early-repayment/:id'),
    act: typing('Сколько внести досрочно', 'Amount to prepay', '150 000'),
    states: ['loading', 'error'],
  },
  { name: 'restructuring-offer', as: 'borrower', path: offeredRestructuring, states: ['offline'] },
  { name: 'restructuring', as: 'late', path: ownLoan('overdue', '/restructuring/:id') },
  { name: 'repayments', as: 'borrower', path: ownLoan('active', '/repayments/:id') },
  { name: 'earlier-schedules', as: 'borrower', path: ownLoan('active', '/earlier-schedules/:id') },
];

export const scenes: Scene[] = screens.map((screen) => ({ ...screen, app: 'phone' }));
