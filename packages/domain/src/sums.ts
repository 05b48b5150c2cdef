/** Figures, nested to any depth. */
export interface Sums {
  [key: string]: number | Sums | undefined;
}

/** Adds each figure of `source` to its place in `target`. `zeros` says what becomes of one that comes to 0. */
export function addInto(target: Sums, source: Sums, zeros: 'keep' | 'drop'): Sums {
  for (const key in source) {
    const value = source[key] ?? 0;
    const total =
      typeof value === 'number'
        ? ((target[key] as number | undefined) ?? 0) + value
        : addInto((target[key] as Sums | undefined) ?? {}, value, zeros);
    if (total === 0 && zeros === 'drop') delete target[key];
    else target[key] = total;
  }
  return target;
}
