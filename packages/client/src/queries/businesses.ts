import type { DocumentSpec } from '../specs';

export const businessById = (id: string): DocumentSpec<'businesses'> => ({ collection: 'businesses', id });

export const marksOfBusiness = (id: string): DocumentSpec<'businessMarks'> => ({
  collection: 'businessMarks',
  id,
});
