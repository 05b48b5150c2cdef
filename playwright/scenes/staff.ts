import { pressing, type Demo, type Scene } from '../support/scene';

const pageOf =
  (identifier: string) =>
  async ({ store }: Demo) =>
    `/clients/${(await store.list(store.collection('users').where('identifier', '==', identifier)))[0]!.id}`;

const desk = { app: 'backoffice', as: 'admin' } as const;

export const scenes: Scene[] = [
  { name: 'sign-in', app: 'backoffice', as: null, path: '/' },
  { name: 'forbidden', app: 'backoffice', as: 'treasurer', path: '/staff' },
  { ...desk, name: 'clients', path: '/clients', states: ['empty', 'loading', 'error'] },
  { ...desk, name: 'client-investor', path: pageOf('investor@lepta.test') },
  { ...desk, name: 'client-borrower', path: pageOf('borrower@lepta.test') },
  {
    ...desk,
    name: 'client-sign-in',
    path: pageOf('empty@lepta.test'),
    act: pressing('Сменить вход', 'Change sign-in'),
  },
  { ...desk, name: 'staff', path: '/staff' },
  { ...desk, name: 'staff-add', path: '/staff', act: pressing('Добавить сотрудника', 'Add a member') },
  { ...desk, name: 'audit-trail', path: '/audit-trail' },
  {
    ...desk,
    name: 'audit-entry',
    path: '/audit-trail?action=offerTerms',
    act: pressing('Условия предложены', 'Terms offered'),
  },
  { ...desk, name: 'settings', path: '/settings' },
  { ...desk, name: 'settings-tariff', path: '/settings', act: pressing('Изменить тариф', 'Edit the tariff') },
  {
    ...desk,
    name: 'settings-calendar',
    path: '/settings',
    act: (page) => page.locator('.day').last().scrollIntoViewIfNeeded(),
  },
  {
    ...desk,
    name: 'settings-bank',
    path: '/settings',
    act: pressing('Изменить реквизиты', 'Change bank details'),
  },
];
