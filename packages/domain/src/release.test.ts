import { expect, test } from 'vitest';
import { appBlock, FORMAT, isOlderVersion } from './release';

test.each([
  ['0.1.0', '0.2.0', true],
  ['0.2.0', '0.2.0', false],
  ['0.9.9', '0.10.0', true],
  ['0.10.0', '0.9.9', false],
  ['1.0.0', '0.99.99', false],
  ['1.2', '1.2.1', true],
])('%s is older than %s: %s', (version, than, older) => {
  expect(isOlderVersion(version, than)).toBe(older);
});

test('an app waits while the data is upgraded, and an older one asks to be updated', () => {
  const release = { id: 'current', format: FORMAT, upgrading: false, oldestApp: '1.4.0' };
  expect(appBlock(release, '1.4.0')).toBeNull();
  expect(appBlock({ ...release, format: FORMAT + 1 }, '1.4.0')).toBeNull();
  expect(appBlock({ ...release, format: FORMAT - 1 }, '1.4.0')).toBe('upgrading');
  expect(appBlock({ ...release, upgrading: true }, '1.4.0')).toBe('upgrading');
  expect(appBlock({ ...release, upgrading: true }, '1.3.9')).toBe('outdated');
});
