import type { Scene } from '../support/scene';

const desk = { app: 'backoffice', as: 'admin', path: '/collections' } as const;

export const scenes: Scene[] = [
  { ...desk, name: 'collections', states: ['empty', 'loading', 'error'] },
  {
    ...desk,
    name: 'collections-call',
    act: (page, say) =>
      page
        .getByRole('button', { name: say('Записать звонок', 'Log a call') })
        .first()
        .click(),
  },
];
