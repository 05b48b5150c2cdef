import { expect, test } from 'vitest';
import { doubtAboutPayer, isPaidByOwner } from './payer';
import { payoutPurpose } from './transfer';

const owner = { name: 'Примерова Алёна Тестовна', inn: '770000020201', isCompany: false };
const viaBank = (name) => ({ name, inn: '7700001010', account: '30233810000000000001' });

test.each([
  ['her INN', { inn: owner.inn, name: 'Примерова А. Т.', account: '40817' }, true],
  ['no INN', { inn: '000000000000', name: owner.name, account: '40817' }, true],
  ['a namesake’s INN', { inn: '020000030375', name: owner.name, account: '40817' }, false],
  ['a relative’s name', { inn: '', name: 'Примерова Анна Тестовна', account: '40817' }, false],
  ['a company that names her', { inn: '5000004043', name: `ООО//${owner.name}`, account: '40702' }, false],
  ['the Treasury, naming her', { inn: '5000004043', name: `УФК//${owner.name}`, account: '03212' }, false],
])('a transfer under %s', (_, payer, isHers) => {
  expect(isPaidByOwner(payer, owner)).toBe(isHers);
});

test.each([
  ['ПАО ДЕМОБАНК//ПРИМЕРОВА АЛЕНА ТЕСТОВНА//1500000000001//101000,РОССИЯ,Г МОСКВА//', null],
  ['БАНК//АЛЕНА ТЕСТОВНА ПРИМЕРОВА//', null],
  ['Филиал № 7701 Демо (ПАО) // 40817810000000000001 Примерова Алёна Тестовна', null],
  ['Северная Столица (АО)//Примерова Алёна Тестовна//', null],
  ['Примерова Алёна Тестовна//г. Москва, Банковский пер., 1//', null],
  ['Примерова Алёна Тестовна р/с 40817810000000000001 в АО «Демобанк»', null],
  ['Примерова Алёна Тестовна, г. Москва', null],
  ['ИП Примерова Алёна Тестовна', null],
  ['ПРИМЕР\u004fВА АЛЕНА ТЕСТОВНА (ИП)', null],
  ['ДЕМОБАНК//ПРИМЕРОВА ТЕСТОВНА АЛЕНА//', 'not-the-owner'],
  ['ДЕМОБАНК//ЧУЖОВА АЛЕНА ТЕСТОВНА//1//УЛ ПРИМЕРОВА//', 'not-the-owner'],
  ['Чужов Олег Петрович//Примерова Алёна Тестовна//', 'not-the-owner'],
  ['Чужов Олег Петрович за Примерова Алёна Тестовна', 'not-the-owner'],
  ['Чужова-Примерова Алёна Тестовна', 'not-the-owner'],
  ['АО «Демобанк»', 'payer-unknown'],
  ['АО ДЕМОБАНК////1500000000001//', 'payer-unknown'],
  ['АО ДЕМОБАНК//ПРИМЕРОВА А Т//', 'payer-unknown'],
  ['', 'payer-unknown'],
])('under the bank’s INN, %j leaves the doubt %j', (name, doubt) => {
  expect(doubtAboutPayer(viaBank(name), owner)).toBe(doubt);
});

test.each([
  ['Алиев Тимур Руслан оглы', 'АЛИЕВ РУСЛАН ТИМУР ОГЛЫ', false],
  ['Алиев Руслан', 'АЛИЕВ РУСЛАН ТИМУР ОГЛЫ', false],
  ['Ли Ким', 'КИМ ЛИ', false],
  ['Инна Олеговна Банк', 'БАНК ИННА ОЛЕГОВНА', true],
  ['Сем\u00ebнов П\u00ebтр Ильич', 'СЕМЕНОВ ПЕТР ИЛЬИЧ', true],
  ['Шәрипова Гөлнара', 'ШАРИПОВА ГОЛНАРА', true],
])('%s, stored, against the payer %s', (name, payer, isOwner) => {
  expect(isPaidByOwner(viaBank(`ДЕМОБАНК//${payer}//`), { ...owner, name })).toBe(isOwner);
});

test('a return’s purpose quotes what the statement has, within 210 characters', () => {
  const purposeOf = (name, number) =>
    payoutPurpose({
      kind: 'return',
      reference: 'MT-1030-5698',
      payee: viaBank(name),
      returnedPayment: { number, date: '2027-02-09' },
    });
  expect(purposeOf('АО «Демобанк»', '')).toBe(
    'MT-1030-5698 Возврат невыясненного платежа, поступившего 09.02.2027. НДС не облагается',
  );
  expect(purposeOf('Имя '.repeat(70), '1'.repeat(20)).length).toBeLessThanOrEqual(210);
});

test.each([
  ['ИП ПРИМЕРОВА АЛЕНА ТЕСТОВНА', null],
  ['Индивидуальный предприниматель Примерова Алёна Тестовна', null],
  ['Предприниматель Примерова Алёна Тестовна', null],
  ['ПРИМЕРОВА АЛЕНА ТЕСТОВНА (ИП)', null],
  ['Примерова Алёна Тестовна ИП', null],
  ['ПАО ДЕМОБАНК//ПРИМЕРОВА АЛЕНА ТЕСТОВНА//', null],
  ['ИП Примерова А. Т.', 'payer-unknown'],
  ['ИП Примерова Анна Тестовна', 'not-the-owner'],
])('a proprietor’s transfer as %s', (name, doubt) => {
  expect(doubtAboutPayer(viaBank(name), { ...owner, name: `ИП ${owner.name}` })).toBe(doubt);
});
