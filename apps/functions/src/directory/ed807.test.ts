import { DIRECTORY_LIMITS } from '@lepta/domain';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readDirectory } from './ed807';

const account = (number: string, type = 'CRSA', status = 'ACAC') =>
  `<Accounts Account="${number}" RegulationAccountType="${type}" AccountStatus="${status}"></Accounts>`;
const entry = (bik: string, accounts: string, { info = 'PtType="20"', limits = '' } = {}) =>
  `<BICDirectoryEntry BIC="${bik}"><ParticipantInfo NameP="АО &quot;Демобанк&quot;" Tnp="г" Nnp="Заозёрск" ${info}>${limits}</ParticipantInfo>${accounts}</BICDirectoryEntry>`;
const text = (entries: string, kind = 'FIRR') =>
  `<?xml version="1.0" encoding="WINDOWS-1251"?><ED807 xmlns="urn:cbr-ru:ed:v2.0" EDDate="2027-02-26" InfoTypeCode="${kind}" BusinessDay="2027-03-01">${entries}</ED807>`;
const xml = (entries: string, kind?: string) =>
  Buffer.from(iconv.encode(text(entries, kind), 'windows-1251'));
const zip = (file: Buffer, name = '20270301_ED807_full.xml') => Buffer.from(zipSync({ [name]: file }));

const CORR = account('30101810600000000123');
const BANK = entry('049999123', CORR);

test('a directory reads the same zipped and unzipped', () => {
  const bank = {
    id: '049999123',
    bankName: 'АО "Демобанк"',
    corrAccount: '30101810600000000123',
    city: 'г. Заозёрск',
    closed: false,
  };
  for (const file of [xml(BANK), zip(xml(BANK))])
    expect(readDirectory(file)).toEqual({ day: '2027-03-01', banks: new Map([[bank.id, bank]]) });
});

test('a participant is listed if it has one live correspondent account', () => {
  const single = account('40102810945370000099', 'UTRA');
  const { banks } = readDirectory(
    xml(
      [
        entry('019999101', account('40116810900000010001', 'TRSA') + single),
        entry('019999102', single + account('40102810645370000098', 'UTRA')),
        entry('049999000', ''),
        entry('049999123', account('30101810000000000001', 'CRSA', 'ACDL') + CORR),
        entry('049999124', CORR, { info: 'ParticipantStatus="PSDL"' }),
        entry('049999125', CORR, { info: 'PtType="90"' }),
        entry('049999126', CORR, { limits: '<RstrList Rstr="URRS"/><RstrList Rstr="LWRS"/>' }),
      ].join(''),
    ),
  );
  expect(
    [...banks.values()].map(({ id, corrAccount, closed }) => [id, corrAccount.slice(-3), closed]),
  ).toEqual([
    ['019999101', '099', false],
    ['049999123', '123', false],
    ['049999125', '123', true],
    ['049999126', '123', true],
  ]);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'not-a-directory'],
  ['a statement', Buffer.from('1CClientBankExchange'), 'not-a-directory'],
  ['a directory of nobody', xml(''), 'not-a-directory'],
  ['a file cut off after an entry', xml(BANK).subarray(0, -'</ED807>'.length), 'not-a-directory'],
  ['a cut-off archive', zip(xml(BANK)).subarray(0, 200), 'not-a-directory'],
  ['an archive of something else', zip(xml(BANK), 'notes.txt'), 'not-a-directory'],
  ['a file saved again as UTF-8', Buffer.from(text(BANK)), 'not-a-directory'],
  ['a day’s changes', xml(BANK, 'SIRR'), 'directory-partial'],
  ['one part of several', xml(`<PartInfo PartNo="1" PartQuantity="2"/>${BANK}`), 'directory-partial'],
  [
    'an archive that unzips past the limit',
    zip(Buffer.alloc(DIRECTORY_LIMITS.bytes + 1)),
    'directory-too-large',
  ],
  [
    'too many entries',
    xml(entry('049999000', '').repeat(DIRECTORY_LIMITS.entries + 1)),
    'directory-too-large',
  ],
])('%s is refused', (_, file, reason) => {
  expect(() => readDirectory(file)).toThrow(reason);
});
