export interface Step {
  value: number;
  /** Stands from zero. Any other step adds to those before it. */
  total?: boolean;
}

export function spansOf<Each extends Step>(steps: readonly Each[]): (Each & { from: number; to: number })[] {
  let reached = 0;
  return steps.map((step) => {
    const from = step.total ? 0 : reached;
    reached = from + step.value;
    return { ...step, from, to: reached };
  });
}

const SECTIONS = 3;

/** Round, evenly spaced marks that enclose the values, lowest first. There are always two or more. */
export function ticksAround(values: readonly number[], leastStep: number): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max(leastStep, (most - least) / SECTIONS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((each) => each * power >= rough) ?? 10);
  const first = Math.floor(least / step);
  const count = Math.max(1, Math.ceil(most / step) - first);
  return Array.from({ length: count + 1 }, (_, index) => (first + index) * step);
}
