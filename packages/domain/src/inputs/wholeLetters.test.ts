import { expect, test } from 'vitest';
import { searchKey, searchKeysOf } from '../identity/search';
import { isFoundBy, keywordsOf, positionKeywords } from '../portfolio/search';
import { textInput } from './text';

test('no search key holds half of a letter, wherever in a name it stands', () => {
  for (let place = 0; place < 30; place++) {
    const name = `${'я'.repeat(place)}𠮷田`;
    const keys = searchKeysOf({ fullName: 'Анна Ли', inn: '1' }, { name, inn: '2' });
    expect([...keys, ...Object.keys(positionKeywords(name))].filter((key) => !key.isWellFormed())).toEqual(
      [],
    );
    expect(keys).toContain(searchKey(name));
    expect(isFoundBy(name, keywordsOf(name))).toBe(true);
  }
});

test('typed text loses half a letter, and keeps a whole one', () => {
  expect(textInput(20).parse('\udfb7ООО 𠮷\ud842')).toBe('ООО 𠮷');
});
