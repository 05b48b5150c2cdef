import type { Scene } from '../support/scene';

const documents = { app: 'phone', as: 'investor', path: '/documents' } as const;

export const scenes: Scene[] = [
  { ...documents, name: 'documents', states: ['loading', 'error', 'offline'] },
  { ...documents, name: 'documents-newcomer', as: 'fresh' },
  { ...documents, name: 'documents-borrower', as: 'borrower' },
  {
    ...documents,
    name: 'documents-statement',
    act: (page, say) =>
      page.getByRole('button', { name: say('Выписка по счёту', 'Account statement') }).click(),
  },
  {
    ...documents,
    name: 'documents-year',
    act: (page, say) =>
      page.getByRole('button', { name: say('Справка о доходах', 'Income statement') }).click(),
  },
  {
    ...documents,
    name: 'documents-act',
    as: 'borrower',
    act: (page, say) => page.getByRole('button', { name: say('Акт сверки', 'Reconciliation act') }).click(),
  },
  { app: 'backoffice', as: 'treasurer', name: 'contracts', path: '/reports?period=thisYear&contracts=loan' },
  { ...documents, name: 'legal-text', path: '/legal/risks' },
];
