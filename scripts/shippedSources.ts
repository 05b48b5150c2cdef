import assert from 'node:assert';

const TOOLING = /^\/?(dev|test|bench|playwright|scripts)\//;

/** Takes a bundle's sources, as paths from the workspace's root. */
export function assertOnlyShippedSources(bundle: string, sources: string[]): void {
  assert(
    sources.some((source) => /^\/?apps\//.test(source)),
    `The sources of ${bundle} could not be listed.`,
  );
  const strays = sources.filter((source) => TOOLING.test(source));
  assert(strays.length === 0, `${bundle} holds code that must not ship: ${strays.join(', ')}`);
}
