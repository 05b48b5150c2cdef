import { createRequire } from 'node:module';
import { nameInput, printedTextInput } from '@lepta/domain';
import { openSync } from 'fontkit';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { printable, writable } from './spelling';

const characters = Array.from({ length: 0x3000 - 0xa1 }, (_, index) => String.fromCodePoint(0xa1 + index));
const takenBy = (input) => characters.flatMap((character) => [...(input.safeParse(character).data ?? '')]);
const lostInAnOrder = (text) => iconv.encode(text, 'windows-1251').includes('?');

test('every character of an accepted name is written as it is, and no other becomes “?”', () => {
  const accepted = takenBy(nameInput);
  expect(accepted).toEqual(expect.arrayContaining([...'Ёёі«»№—']));
  expect(accepted.map(writable)).toEqual(accepted);
  expect([...characters, '\ufffd', '🍞', '𠮷'].map(writable).filter(lostInAnOrder)).toEqual([]);
});

test.each(['400Regular', '600SemiBold'])('Montserrat %s has all that is accepted or printed', (weight) => {
  const font = openSync(
    createRequire(import.meta.filename).resolve(
      `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
    ),
  );
  const printed = [...takenBy(nameInput), ...takenBy(printedTextInput(9)), ...printable(characters.join(''))];
  expect(printed.filter((each) => each !== '\n' && !font.hasGlyphForCodePoint(each.codePointAt(0)))).toEqual(
    [],
  );
});

test.each([
  ['Шәрипова Гөлнара Җәмилевна', 'Шарипова Голнара Жамилевна'],
  ['Сем\u00ebнов П\u00ebтр', 'Семёнов Пётр'],
  ['Սարյան Արամ', 'Saryan Aram'],
  ['ООО «Кто там?»', 'ООО «Кто там»'],
  ['ООО «Café Müller»', 'ООО «Cafe Muller»'],
])('a stored %s is written as %s', (stored, written) => {
  expect(writable(stored)).toBe(written);
});
