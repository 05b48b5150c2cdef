import { TAX_SETTINGS_ID } from '@lepta/domain';
import type { DocumentSpec, ListSpec } from '../specs';

export const taxSettings = (): DocumentSpec<'taxSettings'> => ({
  collection: 'taxSettings',
  id: TAX_SETTINGS_ID,
});

export const taxPeriodById = (id: string): DocumentSpec<'taxPeriods'> => ({ collection: 'taxPeriods', id });

export const taxPeriods = (): ListSpec<'taxPeriods'> => ({
  collection: 'taxPeriods',
  orderBy: [['from', 'desc']],
});

export const taxRecordsIn = (periodId: string): ListSpec<'taxRecords'> => ({
  collection: 'taxRecords',
  where: [['periodId', '==', periodId]],
  orderBy: [['name', 'asc']],
});

export const taxRecordsOf = (userId: string, year: number): ListSpec<'taxRecords'> => ({
  collection: 'taxRecords',
  where: [
    ['userId', '==', userId],
    ['year', '==', year],
  ],
});
