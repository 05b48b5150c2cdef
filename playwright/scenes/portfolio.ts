import { POSITION_GROUPS, type Position } from '@lepta/domain';
import type { Demo, Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

async function positionThat(fits: (position: Position) => boolean, { store, userId }: Demo) {
  const held = await store.list(store.collection('positions').where('investorId', '==', userId));
  const position = held.find(fits);
  if (!position) throw new Error('The demo investor has no such position');
  return position;
}

const POSITIONS: Record<string, (position: Position) => boolean> = {
  ...Object.fromEntries(POSITION_GROUPS.map((name) => [name, ({ group }: Position) => group === name])),
  prepaid: ({ scheduleVersion, restructured }) => scheduleVersion > 1 && !restructured,
  restructured: ({ restructured }) => restructured,
  'late-charge': ({ received }) => received.some(({ charge }) => charge),
};

export const scenes: Scene[] = [
  { ...investor, name: 'home', path: '/home', states: ['loading', 'error', 'offline'] },
  ...(['fresh', 'pending', 'rejected', 'empty'] as const).map((as): Scene => ({
    app: 'phone',
    as,
    name: `home-${as}`,
    path: '/home',
  })),
  { ...investor, name: 'portfolio', path: '/portfolio', states: ['loading', 'error', 'offline'] },
  { ...investor, name: 'returns', path: '/returns', states: ['loading', 'error', 'offline'] },
  { app: 'phone', as: 'empty', name: 'returns-empty', path: '/returns' },
  { ...investor, name: 'blocked-borrowers', path: '/blocked-borrowers' },
  { app: 'phone', as: 'empty', name: 'portfolio-empty', path: '/portfolio' },
  {
    ...investor,
    name: 'portfolio-explained',
    path: '/portfolio',
    act: (page, say) => page.getByRole('button', { name: say('Как мы считаем', 'How we count') }).click(),
  },
  {
    ...investor,
    name: 'portfolio-positions',
    path: '/portfolio',
    act: (page) => page.getByTestId('group-active').click(),
  },
  ...Object.entries(POSITIONS).map(([name, fits]): Scene => ({
    ...investor,
    name: `position-${name}`,
    path: async (demo) => `/positions/${(await positionThat(fits, demo)).id}`,
    states: name === 'active' ? ['loading', 'error', 'offline'] : [],
  })),
  ...['restructured', 'sold'].map((name): Scene => ({
    ...investor,
    name: `held-loan-${name}`,
    path: async (demo) => `/loans/${(await positionThat(POSITIONS[name], demo)).loanId}`,
  })),
];
