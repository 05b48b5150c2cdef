import { press } from '../support/actions';
import type { Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

export const scenes: Scene[] = [
  { ...investor, name: 'market', path: '/market', states: ['empty', 'loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'market-filters',
    path: '/market',
    act: (page, say) => press(page, say('Фильтры', 'Filters')),
  },
  {
    ...investor,
    name: 'market-offer',
    path: '/market',
    act: (page, say) =>
      page
        .getByTestId('offer-card')
        .filter({ hasNotText: say('Ваше предложение', 'Your offer') })
        .first()
        .click(),
  },
  { ...investor, name: 'sell', path: '/sell', states: ['empty', 'loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'sell-price',
    path: '/sell',
    async act(page, say) {
      await press(page, say('Выбрать все', 'Select all'));
      await press(page, say('Указать цену', 'Set a price'));
    },
  },
  { ...investor, name: 'my-offers', path: '/my-offers', states: ['empty', 'loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'my-offers-price',
    path: '/my-offers',
    act: (page, say) => press(page.getByTestId('offer-card').first(), say('Изменить цену', 'Change price')),
  },
  {
    ...investor,
    name: 'my-offers-selection',
    path: '/my-offers',
    async act(page, say) {
      await press(page, say('Выбрать несколько', 'Select several'));
      await press(page, say('Выбрать все', 'Select all'));
    },
  },
  {
    ...investor,
    name: 'my-offers-sold',
    path: '/my-offers',
    act: (page, say) => page.getByRole('radio', { name: say('Проданы', 'Sold') }).click(),
  },
];
