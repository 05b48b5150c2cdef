import { use, type Context } from 'react';

/** The value of a context that has no default. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`There is no ${name} above this component`);
  return value;
}
