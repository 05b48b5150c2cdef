/** An error in a line, or the first of several. */
export const describeError = (error: unknown): string =>
  String(error instanceof AggregateError ? error.errors[0] : error).slice(0, 500);
