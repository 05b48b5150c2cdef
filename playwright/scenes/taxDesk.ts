import type { Scene } from '../support/scene';

const treasurer = { app: 'backoffice', as: 'treasurer' } as const;

export const scenes: Scene[] = [
  { ...treasurer, name: 'tax-desk', path: '/tax', states: ['empty', 'loading', 'error', 'offline'] },
  { ...treasurer, name: 'tax-desk-years', path: '/tax?view=years' },
];
