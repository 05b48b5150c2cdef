import { toCsv } from '@lepta/domain';
import { expect, test } from 'vitest';
import { registerFiles } from './registerFiles';

async function filesOf(sizes: number[]) {
  const files = registerFiles(async (after) => {
    const index = Number(after);
    const rows = sizes[index];
    return {
      fileName: 'tax.csv',
      base64: Buffer.from(toCsv([['Имя', 'ИНН'], ...(rows ? [['Ёж', index]] : [])])).toString('base64'),
      rows,
      next: index + 1 < sizes.length ? String(index + 1) : null,
    };
  });
  const saved = [];
  for await (const file of files) saved.push([file.name, await file.text()]);
  return saved;
}

test('parts join into one file under one heading', async () => {
  expect(await filesOf([0, 1, 0, 1])).toEqual([['tax.csv', 'Имя;ИНН\r\nЁж;1\r\nЁж;3']]);
});

test('a register too long for a spreadsheet is saved in numbered files', async () => {
  expect(await filesOf([490_000, 20_000, 1])).toEqual([
    ['tax-part-1.csv', 'Имя;ИНН\r\nЁж;0\r\nЁж;1'],
    ['tax-part-2.csv', 'Имя;ИНН\r\nЁж;2'],
  ]);
});
