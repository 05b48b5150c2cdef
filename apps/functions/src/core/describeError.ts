import { cutText } from '@lepta/domain';

/** An error in a line, or the first of several. A refusal for a missing document names it as its cause. */
export function describeError(error: unknown): string {
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const cause = first instanceof Error && typeof first.cause === 'string' ? ` (${first.cause})` : '';
  return cutText(String(first) + cause, 500);
}
