import type { LoanStatus } from '@lepta/domain';
import { pressing, type Demo, type Scene } from '../support/scene';

const loanPage =
  (status: LoanStatus, search = '') =>
  async ({ store }: Demo) => {
    const [loan] = await store.list(
      store.collection('loans').where('status', '==', status).orderBy('createdAt', 'desc').limit(1),
    );
    return `/loans/${loan!.id}${search}`;
  };

const restructuredLoan =
  (search: string) =>
  async ({ store }: Demo) => {
    const [talks] = await store.list(store.collection('restructurings').where('status', '==', 'accepted'));
    return `/loans/${talks!.id}${search}`;
  };

async function loanWithWaiver({ store }: Demo) {
  const [proposal] = await store.list(
    store.collection('approvals').where('command', '==', 'waiveLateCharge'),
  );
  return `/loans/${proposal!.subjectId}`;
}

const applicationOf =
  (name: string) =>
  async ({ store }: Demo) => {
    const loans = await store.list(store.collection('loans').where('status', '==', 'review'));
    return `/applications?item=${loans.find(({ companyName }) => companyName.includes(name))!.id}`;
  };

const typeRate: Scene['act'] = (page, say) =>
  page.getByRole('textbox', { name: say('Ставка, годовых', 'Yearly rate') }).fill('24');

const desks: Omit<Scene, 'app' | 'as'>[] = [
  { name: 'overview', path: '/', states: ['loading', 'error', 'offline'] },
  { name: 'applications', path: '/applications', states: ['empty', 'loading', 'error'] },
  { name: 'application-thin-cover', path: applicationOf('Ладный дом'), act: typeRate },
  { name: 'application-repeat', path: applicationOf('Сырный погреб'), act: typeRate },
  { name: 'application-no-statements', path: applicationOf('Яркая вывеска') },
  { name: 'loan-credit-file', path: loanPage('rejected', '?file=open') },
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
  { name: 'loan-events', path: restructuredLoan('?tab=events') },
  { name: 'loan-earlier-schedule', path: restructuredLoan('?version=1') },
  {
    name: 'loan-reversal',
    path: loanPage('repaid', '?tab=payments'),
    act: pressing('Сторнировать', 'Reverse'),
  },
  { name: 'loan-proposal', path: loanWithWaiver },
  { name: 'loan-waiver', path: loanWithWaiver, act: pressing('Списать пени', 'Waive the charge') },
  {
    name: 'loan-post-default',
    path: loanPage('overdue'),
    act: pressing('Объявить дефолт', 'Post a default'),
  },
  { name: 'restructurings', path: '/restructurings', states: ['empty', 'loading', 'error'] },
  { name: 'restructuring-offers', path: '/restructurings?view=offers' },
  {
    name: 'restructuring-proposal',
    path: '/restructurings',
    act: pressing('Предложить новый график', 'Propose a new schedule'),
  },
  { name: 'approvals', path: '/approvals', states: ['empty', 'loading', 'error'] },
  { name: 'approvals-decided', path: '/approvals?view=decided' },
];

export const scenes: Scene[] = desks.map((desk) => ({ ...desk, app: 'backoffice', as: 'admin' }));
