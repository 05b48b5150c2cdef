import { POSITION_GROUPS, type PositionGroup } from '@lepta/domain';
import type { Demo, Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

const positionIn =
  (group: PositionGroup) =>
  async ({ store, userId }: Demo) => {
    const [position] = await store.list(
      store.collection('positions').where('investorId', '==', userId).where('group', '==', group).limit(1),
    );
    if (!position) throw new Error(`The demo investor has no ${group} position`);
    return `/positions/${position.id}`;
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
  ...POSITION_GROUPS.map((group): Scene => ({
    ...investor,
    name: `position-${group}`,
    path: positionIn(group),
    states: group === 'active' ? ['loading', 'error', 'offline'] : [],
  })),
];
