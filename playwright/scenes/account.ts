import { pressing, type Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'sign-in', app: 'phone', as: null, path: '/sign-in' },
  {
    name: 'sign-in-code',
    app: 'phone',
    as: null,
    path: '/sign-in',
    async act(page) {
      await page.getByTestId('identifier').fill('visitor@lepta.test');
      await page.getByTestId('identifier').press('Enter');
      await page.getByTestId('otp-input-hidden').pressSequentially('123');
    },
  },
  {
    name: 'role',
    app: 'phone',
    as: 'newcomer',
    path: '/role',
    act: (page) => page.getByRole('radio').first().click(),
  },
  { name: 'profile', app: 'phone', as: 'investor', path: '/profile', states: ['offline'] },
  { name: 'profile-unchecked', app: 'phone', as: 'fresh', path: '/profile' },
  { name: 'profile-borrower', app: 'phone', as: 'borrower', path: '/profile' },
  {
    name: 'notifications',
    app: 'phone',
    as: 'investor',
    path: '/notifications',
    states: ['loading', 'error'],
  },
  { name: 'notifications-borrower', app: 'phone', as: 'borrower', path: '/notifications', states: ['empty'] },
  { name: 'new-sign-in', app: 'phone', as: 'investor', path: '/new-sign-in' },
  { name: 'security', app: 'phone', as: 'investor', path: '/security' },
  {
    name: 'security-everywhere',
    app: 'phone',
    as: 'investor',
    path: '/security',
    act: pressing('Выйти на всех', 'Sign out on all'),
  },
  {
    name: 'locked',
    app: 'phone',
    as: 'investor',
    path: '/security',
    async act(page) {
      page.once('dialog', (prompt) => prompt.accept());
      await page.getByRole('switch').first().click();
      await page.getByRole('switch', { checked: true }).waitFor();
      await page.reload();
    },
  },
  {
    name: 'close-account',
    app: 'phone',
    as: 'investor',
    path: '/close-account',
    states: ['loading', 'error'],
  },
  { name: 'close-account-free', app: 'phone', as: 'empty', path: '/close-account' },
];
