import assert from 'node:assert';
import * as domain from '@lepta/domain';
import iconv from 'iconv-lite';
import type { ZodType } from 'zod';
import { readStatement } from '../../apps/functions/src/bank/statement';
import { linesOf } from '../../apps/functions/src/bank/statements/lines';
import { bankDetails, companyInn, ogrn, personInn } from '../../dev/driver/fictional';

export interface Target {
  name: string;
  /** An input that it accepts. */
  sample: string;
  /** How many characters the long run stretches an input by. */
  longest: number;
  /** Returns the call to make, which says whether the text was accepted, and throws on anything but a refusal. */
  prepare(text: string): () => boolean;
}

/** Whatever is accepted can be stored: no NaN, no half of a letter, no text without bound. */
function assertStorable(value: unknown) {
  if (typeof value === 'number') assert(Math.abs(value) <= Number.MAX_SAFE_INTEGER, `${value} was accepted`);
  else if (typeof value === 'string')
    assert(value.isWellFormed() && value.length <= 1000, 'Bad text was accepted');
  else Object.values(value ?? {}).forEach(assertStorable);
}

const typed = (name: string, sample: string, read: (text: string) => unknown): Target => ({
  name,
  sample,
  longest: 64_000,
  prepare: (text) => () => {
    const value = read(text);
    assertStorable(value);
    return value !== undefined;
  },
});

const BANK = bankDetails('company', 1);

const INPUTS: Record<string, [ZodType, string]> = {
  phone: [domain.phoneInput, '8 (900) 000-12-34'],
  email: [domain.emailInput, 'Ivan@Пример.Испытание'],
  identifier: [domain.identifierInput, 'ivan.petrov@example.com'],
  code: [domain.oneTimeCode, '123 456'],
  rubles: [domain.signedRublesInput, '−1 000,50 ₽'],
  percent: [domain.percentInput(0, 99), '24,5%'],
  whole: [domain.wholeInput(3, 36), '12'],
  date: [domain.dateInput, '31.01.2027 г.'],
  name: [domain.fullNameInput, 'Ёлкина-Д’Арк Яна'],
  cause: [domain.blankAsNull(domain.causeInput), 'Счёт закрыт'],
  passport: [domain.passportInput, 'серия 45 00 № 000123'],
  personInn: [domain.personInnInput, personInn(1)],
  companyInn: [domain.companyInnInput, companyInn(1)],
  ogrn: [domain.ogrnInput, ogrn(1)],
  kpp: [domain.kppInput, 'КПП 770001001'],
};

const STATEMENT = `1CClientBankExchange
Кодировка=Windows
СекцияРасчСчет
ДатаНачала=08.02.2027
ДатаКонца=09.02.2027
РасчСчет=${BANK.account}
НачальныйОстаток=100
ВсегоПоступило=1024.10
ВсегоСписано=24
КонечныйОстаток=1100.10
КонецРасчСчет
СекцияДокумент=Платежное поручение
Номер=5
Дата=07.02.2027
Сумма=1024.1
ДатаПоступило=08.02.2027
Плательщик=ИНН 770000000082 Ёлкина Яна
ПлательщикСчет=40817810000000000002
ПлательщикБИК=049999123
ПлательщикБанк1=Банк
ПолучательСчет=${BANK.account}
НазначениеПлатежа=KM-0000-0000 Пополнение счёта инвестора
КонецДокумента
СекцияДокумент=Банковский ордер
Номер=6
Дата=09.02.2027
Сумма=24
ПлательщикСчет=${BANK.account}
НазначениеПлатежа1=Комиссия
КонецДокумента
КонецФайла
`;

const statementIn = (encoding: string): Target => ({
  name: `statement in ${encoding}`,
  sample: STATEMENT,
  longest: 3_000_000,
  prepare(text) {
    const bytes = iconv.encode(text, encoding);
    return () => {
      try {
        const statement = readStatement(bytes, BANK.account);
        assertStorable([statement, linesOf(statement, BANK.account)]);
        return true;
      } catch (error) {
        if (!(error instanceof domain.Refused)) throw error;
        assertStorable(error.refusal);
        return false;
      }
    };
  },
});

export const TARGETS: Target[] = [
  ...Object.entries(INPUTS).map(([name, [input, sample]]) =>
    typed(name, sample, (text) => input.safeParse(text).data),
  ),
  ...Object.entries(BANK).map(([field, sample]) =>
    typed(field, sample, (text) => domain.bankDetailsInput.safeParse({ ...BANK, [field]: text }).data),
  ),
  typed('reference', 'км 0000 0000', (text) => domain.findReferences(text)[0]),
  typed('search', 'Ёлкина Яна', (text) => domain.searchKey(text) || undefined),
  ...['windows-1251', 'cp866', 'utf8', 'utf16'].map(statementIn),
];
