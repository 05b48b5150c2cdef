import type { Demo, Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor', path: '/invest' } as const;

const showPlan: NonNullable<Scene['act']> = async (page, say) => {
  await page.getByRole('textbox', { name: say('Сумма', 'Amount') }).fill('600 000');
  await page.getByRole('button', { name: say('Показать план', 'Show the plan') }).click();
  await page.getByTestId('plan-unplaced').waitFor();
};

async function receipt({ store, userId }: Demo) {
  const [basket] = await store.list(store.collection('baskets').where('investorId', '==', userId));
  if (!basket) throw new Error('The demo investor has invested no sum');
  return `/baskets/${basket.id}`;
}

export const scenes: Scene[] = [
  { ...investor, name: 'basket', states: ['loading', 'error', 'offline'] },
  {
    ...investor,
    name: 'basket-filters',
    act: (page, say) => page.getByRole('radio', { name: say('Свои фильтры', 'Your own filters') }).click(),
  },
  { ...investor, name: 'basket-plan', act: showPlan },
  ...(['pending', 'empty'] as const).map((as): Scene => ({ ...investor, as, name: `basket-${as}` })),
  { ...investor, name: 'basket-receipt', path: receipt, states: ['loading', 'offline'] },
  { ...investor, name: 'basket-receipt-missing', path: '/baskets/missing' },
];
