import { pressing, type Scene } from '../support/scene';

const treasurer = { app: 'backoffice', as: 'treasurer' } as const;
const desk = { ...treasurer, states: ['empty', 'loading', 'error', 'offline'] } satisfies Partial<Scene>;

export const scenes: Scene[] = [
  { ...desk, name: 'payments', path: '/payments' },
  {
    ...treasurer,
    name: 'payments-entry',
    path: '/payments',
    act: pressing('Подтвердить поступление', 'Confirm a deposit'),
  },
  { ...treasurer, name: 'payments-assign', path: '/payments', act: pressing('Зачислить', 'Assign') },
  { ...treasurer, name: 'payments-all', path: '/payments?view=all' },
  { ...desk, name: 'statements', path: '/statements' },
  { ...desk, name: 'payouts', path: '/payouts' },
  {
    ...treasurer,
    name: 'payouts-new-batch',
    path: '/payouts',
    act: pressing('Собрать реестр', 'Create a batch'),
  },
  { ...treasurer, name: 'payouts-batches', path: '/payouts?view=batches' },
  { ...treasurer, name: 'payouts-all', path: '/payouts?view=all' },
  { ...desk, name: 'reconciliation', path: '/reconciliation' },
  { ...treasurer, name: 'books', path: '/books' },
  { ...treasurer, name: 'reports', path: '/reports?period=lastMonth' },
];
