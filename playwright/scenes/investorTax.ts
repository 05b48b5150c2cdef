import type { Scene } from '../support/scene';

const tax = { app: 'phone', as: 'investor', path: '/tax' } as const;

export const scenes: Scene[] = [
  { ...tax, name: 'tax-year', states: ['loading', 'error', 'offline'] },
  {
    ...tax,
    name: 'tax-residency',
    act: (page, say) => page.getByRole('button', { name: say('Изменить статус', 'Change status') }).click(),
  },
];
