import type { Scene } from '../support/scene';

const history = { app: 'phone', as: 'investor', path: '/history' } as const;

export const scenes: Scene[] = [
  { ...history, name: 'history', states: ['loading', 'error', 'offline'] },
  { ...history, name: 'history-empty', as: 'empty' },
  {
    ...history,
    name: 'history-period',
    act: (page, say) => page.getByRole('button', { name: say('Всё время', 'All time') }).click(),
  },
  {
    ...history,
    name: 'history-day',
    async act(page, say) {
      const repayments = say('Выплаты', 'Repayments');
      await page.getByRole('radio', { name: repayments }).click();
      await page.getByTestId('history-row').filter({ hasText: repayments }).first().click();
    },
  },
];
