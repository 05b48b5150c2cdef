import type { DocumentSpec } from '../specs';

export const listedBank = (bik: string): DocumentSpec<'banks'> => ({ collection: 'banks', id: bik });

export const bikDirectory = (): DocumentSpec<'directory'> => ({ collection: 'directory', id: 'current' });
