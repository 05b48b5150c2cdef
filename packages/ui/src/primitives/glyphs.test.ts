import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { GLYPHS } from './glyphs';

test('each icon has the code point that the font gives it', () => {
  const path = createRequire(import.meta.url).resolve('@mdi/font/css/materialdesignicons.css');
  const rules = readFileSync(path, 'utf8').matchAll(/\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g);
  const inFont = Object.fromEntries([...rules].map(([, name, code]) => [name, parseInt(code, 16)]));
  expect(inFont).toMatchObject(GLYPHS);
});
