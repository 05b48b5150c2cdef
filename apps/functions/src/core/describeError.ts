import { cutText } from '@lepta/domain';

/** An error in a line, or the first of several. */
export const describeError = (error: unknown): string =>
  cutText(String(error instanceof AggregateError ? error.errors[0] : error), 500);
