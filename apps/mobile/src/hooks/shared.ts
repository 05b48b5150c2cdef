/**
 * Like `useMemo`, but for every screen at once: while the arguments stay the same, so does the result. It is
 * forgotten together with the first argument, so nothing outlives a sign-out.
 */
export function shared<Args extends [object, ...unknown[]], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = new WeakMap<object, { args: Args; result: Result }>();
  return (...args) => {
    const known = latest.get(args[0]);
    if (known?.args.every((each, index) => each === args[index])) return known.result;
    const result = compute(...args);
    latest.set(args[0], { args, result });
    return result;
  };
}
