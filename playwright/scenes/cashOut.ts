import { press } from '../support/actions';
import type { Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

export const scenes: Scene[] = [
  { ...investor, name: 'cash-out', path: '/cash-out', states: ['loading', 'error', 'offline'] },
  { ...investor, name: 'cash-out-covered', path: '/cash-out?amount=100' },
  {
    ...investor,
    name: 'cash-out-plan',
    path: '/cash-out?amount=9000000',
    async act(page, say) {
      await press(page, say('Показать план', 'Show the plan'));
      await page.getByTestId('plan-total').waitFor();
    },
  },
  {
    app: 'phone',
    as: 'trader',
    name: 'cash-out-progress',
    async path({ store, userId }) {
      const [cashOut] = await store.list(store.collection('cashOuts').where('userId', '==', userId));
      return `/cash-outs/${cashOut!.id}`;
    },
  },
];
