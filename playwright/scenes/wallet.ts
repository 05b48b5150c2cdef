import type { Scene } from '../support/scene';

const investor = {
  app: 'phone',
  as: 'investor',
  states: ['loading', 'error', 'offline'],
} satisfies Partial<Scene>;

export const scenes: Scene[] = [
  { ...investor, name: 'deposit', path: '/deposit' },
  { name: 'deposit-locked', app: 'phone', as: 'pending', path: '/deposit' },
  { ...investor, name: 'withdraw', path: '/withdraw' },
  { name: 'withdraw-no-account', app: 'phone', as: 'empty', path: '/withdraw' },
  { ...investor, name: 'standing-withdrawal', path: '/standing-withdrawal' },
  { name: 'standing-withdrawal-running', app: 'phone', as: 'trader', path: '/standing-withdrawal' },
  { ...investor, name: 'bank-account', path: '/bank-account' },
  {
    name: 'bank-account-errors',
    app: 'phone',
    as: 'empty',
    path: '/bank-account',
    act: (page, say) => page.getByRole('button', { name: say('Сохранить', 'Save') }).click(),
  },
];
