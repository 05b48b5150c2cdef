import type { LoanStatus } from '@lepta/domain';
import type { Demo, Scene } from '../support/scene';

const loanPage =
  (status: LoanStatus, search = '') =>
  async ({ store }: Demo) => {
    const [loan] = await store.list(
      store.collection('loans').where('status', '==', status).orderBy('createdAt', 'desc').limit(1),
    );
    return `/loans/${loan!.id}${search}`;
  };

const desks: Omit<Scene, 'app' | 'as'>[] = [
  { name: 'overview', path: '/', states: ['loading', 'error', 'offline'] },
  { name: 'applications', path: '/applications', states: ['empty', 'loading', 'error'] },
  { name: 'loan-book', path: '/loans', states: ['empty', 'loading', 'error'] },
  { name: 'loan-raising', path: loanPage('fundraising') },
  { name: 'loan-funded', path: loanPage('funded') },
  { name: 'loan-overdue', path: loanPage('overdue'), states: ['loading', 'error'] },
  { name: 'loan-default', path: loanPage('default', '?tab=payments') },
  { name: 'loan-holders', path: loanPage('active', '?tab=holders') },
  {
    name: 'loan-repayment',
    path: loanPage('overdue'),
    async act(page, say) {
      await page.getByRole('button', { name: say('Провести платёж', 'Post a repayment') }).click();
      await page.getByRole('textbox', { name: say('Сумма', 'Amount') }).fill('150 000');
    },
  },
];

export const scenes: Scene[] = desks.map((desk) => ({ ...desk, app: 'backoffice', as: 'admin' }));
