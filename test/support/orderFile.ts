import * as z from 'zod';

// The fields that 1CClientBankExchange 1.03 requires of a file for the bank, with the lengths of a payment order.
// It shares no code with the product's reader or writer.

const text = (longest: number) =>
  z
    .string()
    .min(1)
    .max(longest)
    .regex(/^[^?]*$/);
const digits = (count: number) => z.string().regex(new RegExp(`^\\d{${count}}$`));
const date = z.string().regex(/^\d\d\.\d\d\.\d{4}$/);

const header = z.looseObject({
  ВерсияФормата: z.literal('1.03'),
  Кодировка: z.literal('Windows'),
  Отправитель: text(160),
  ДатаНачала: date,
  ДатаКонца: date,
  РасчСчет: digits(20),
});

const party = (side: string) => ({
  [side]: text(180),
  [`${side}1`]: text(160),
  [`${side}ИНН`]: z.string().regex(/^(0|\d{10}|\d{12})$/),
  [`${side}Счет`]: digits(20),
  [`${side}РасчСчет`]: digits(20),
  [`${side}Банк1`]: text(160),
  [`${side}Банк2`]: text(160),
  [`${side}БИК`]: digits(9),
  [`${side}Корсчет`]: digits(20),
});

const BUDGET_FIELDS = [
  'СтатусСоставителя',
  'ПлательщикКПП',
  'ПолучательКПП',
  'ПоказательКБК',
  'ОКАТО',
  'ПоказательОснования',
  'ПоказательПериода',
  'ПоказательНомера',
  'ПоказательДаты',
];

const order = z
  .looseObject({
    СекцияДокумент: z.literal('Платежное поручение'),
    Номер: z.string().regex(/^[1-9]\d{0,5}$/),
    Дата: date,
    Сумма: z.string().regex(/^\d+\.\d\d$/),
    ...party('Плательщик'),
    ...party('Получатель'),
    ВидОплаты: z.literal('01'),
    Очередность: z.string().regex(/^[1-5]$/),
    НазначениеПлатежа: text(210),
  })
  .refine(
    (fields) => !String(fields.ПолучательСчет).startsWith('03') || BUDGET_FIELDS.every((key) => fields[key]),
    'An order to the Treasury lacks a budget field',
  );

function fieldsOf(section: string) {
  const pairs = section.split('\r\n').map((line) => /^([А-я\d]+)=(.*)$/.exec(line)?.slice(1));
  if (pairs.includes(undefined) || new Map(pairs).size < pairs.length)
    throw new Error(`A line is not Key=Value, or repeats a key:\n${section}`);
  return Object.fromEntries(pairs);
}

/** Reads exported orders as a bank would, and throws on whatever the standard does not allow. */
export function readOrderFile(base64: string) {
  const file = new TextDecoder('windows-1251').decode(Buffer.from(base64, 'base64'));
  const [, head, body] =
    /^1CClientBankExchange\r\n(.+?)\r\n(СекцияДокумент=.+)\r\nКонецДокумента\r\nКонецФайла\r\n$/s.exec(file);
  return {
    header: header.parse(fieldsOf(head)),
    orders: body.split('\r\nКонецДокумента\r\n').map((section) => order.parse(fieldsOf(section))),
  };
}
