import { expect, test } from 'vitest';
import { assertOnlyShippedSources } from './shippedSources';

const shipped = ['/apps/mobile/index.tsx', '/node_modules/library/dev/index.js'];

test('passes a bundle of the apps and their libraries', () => {
  expect(() => assertOnlyShippedSources('app', shipped)).not.toThrow();
});

test.each(['/dev/stack/client.ts', 'test/support/platform.ts'])('names %s in a bundle', (stray) => {
  expect(() => assertOnlyShippedSources('app', [...shipped, stray])).toThrow(stray);
});

test('refuses paths in a form that would hide a stray', () => {
  expect(() => assertOnlyShippedSources('app', ['../../dev/stack/client.ts'])).toThrow('could not be listed');
});
