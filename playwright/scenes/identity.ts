import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'identity', app: 'phone', as: 'fresh', path: '/identity' },
  { name: 'identity-borrower', app: 'phone', as: 'founder', path: '/identity' },
  {
    name: 'identity-proprietor',
    app: 'phone',
    as: 'founder',
    path: '/identity',
    act: (page, say) => page.getByRole('radio', { name: say('ИП', 'Sole proprietor') }).click(),
  },
  {
    name: 'identity-errors',
    app: 'phone',
    as: 'fresh',
    path: '/identity',
    act: async (page, say) => {
      await page.getByLabel(say('ИНН', 'INN'), { exact: true }).fill('770000000171');
      await page.getByRole('button', { name: say('Отправить на проверку', 'Send for review') }).click();
    },
  },
  {
    name: 'identity-pending',
    app: 'phone',
    as: 'pending',
    path: '/identity',
    states: ['loading', 'error', 'offline'],
  },
  { name: 'identity-rejected', app: 'phone', as: 'rejected', path: '/identity' },
  { name: 'identity-approved', app: 'phone', as: 'borrower', path: '/identity' },
  { name: 'qualification', app: 'phone', as: 'empty', path: '/qualification' },
  {
    name: 'identity-checks',
    app: 'backoffice',
    as: 'admin',
    path: '/identity-checks',
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'identity-checks-reject',
    app: 'backoffice',
    as: 'admin',
    path: '/identity-checks',
    act: (page, say) => page.getByRole('button', { name: say('Отклонить', 'Reject') }).click(),
  },
  { name: 'qualifications', app: 'backoffice', as: 'admin', path: '/qualifications', states: ['empty'] },
];
