import { bankText, refuse, BANK_FILE_LIMITS, type Input } from '@lepta/domain';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';

export const SIGNATURE = '1CClientBankExchange';

/** A file comes in any of these, whatever its header says. Its Russian keys are enough to tell which. */
const ENCODINGS = ['UTF-8', 'windows-1251', 'IBM866', 'UTF-16LE', 'UTF-16BE'];
const HEAD_BYTES = 2048;

const ENDS = { секциярасчсчет: 'конецрасчсчет', секциядокумент: 'конецдокумента' };
const END_OF_FILE = 'конецфайла';
const isOpener = (key: string): key is keyof typeof ENDS => Object.hasOwn(ENDS, key);

const SIDES = ['Плательщик', 'Получатель'] as const;
const OF_A_SIDE = ['', '1', 'ИНН', 'Счет', 'РасчСчет', 'БИК', 'Банк1', 'Корсчет'] as const;
export const PURPOSE_LINES = [1, 2, 3, 4, 5, 6] as const;

/** Only these are kept, and only so much of each, so a section's memory is bounded whatever the file holds. */
const FIELDS = [
  ...(['ДатаСоздания', 'ДатаНачала', 'ДатаКонца', 'РасчСчет'] as const),
  ...(['НачальныйОстаток', 'ВсегоПоступило', 'ВсегоСписано', 'КонечныйОстаток'] as const),
  ...(['Номер', 'Дата', 'Сумма', 'ДатаПоступило', 'ДатаСписано', 'НазначениеПлатежа'] as const),
  ...PURPOSE_LINES.map((line) => `НазначениеПлатежа${line}` as const),
  ...SIDES.flatMap((side) => OF_A_SIDE.map((detail) => `${side}${detail}` as const)),
];
const LONGEST_VALUE = 1000;

export type Field = (typeof FIELDS)[number];

/** Banks differ in the case of the keys. */
const FIELD_BY_KEY = new Map(FIELDS.map((field) => [field.toLowerCase(), field]));

/** The `Key=Value` lines of the header, one account period or one document. */
export class Section {
  private readonly values = new Map<Field, string>();
  private lastField: Field | undefined;

  constructor(readonly line: number) {}

  /** A line with no key of its own is the rest of a value that held a line break. */
  take(key: string, value: string | null, line: string): void {
    const field = FIELD_BY_KEY.get(key);
    const earlier = field && this.values.get(field);
    if (value === null || (earlier && earlier !== value)) return this.continueWith(line);
    this.lastField = field;
    if (field) this.values.set(field, value.slice(0, LONGEST_VALUE));
  }

  private continueWith(line: string): void {
    if (!this.lastField) return;
    const start = this.values.get(this.lastField) ?? '';
    // `join` makes one flat string, where `+` would keep every piece.
    if (start.length < LONGEST_VALUE)
      this.values.set(this.lastField, [start, line.trim().slice(0, LONGEST_VALUE)].join(' '));
  }

  text(field: Field, longest = 40): string {
    return bankText(this.values.get(field) ?? '', longest);
  }

  read<Value>(field: Field, input: Input<Value>): Value {
    const value = this.text(field);
    return (
      input.safeParse(value).data ?? refuse({ reason: 'statement-bad-value', line: this.line, field, value })
    );
  }

  readIfGiven<Value>(field: Field, input: Input<Value>): Value | null {
    return this.text(field) ? this.read(field, input) : null;
  }
}

export interface ExchangeFile {
  header: Section;
  periods: Section[];
  documents: Section[];
  /** The last line, if the file stops there without its end marker. */
  stopsAt: number | null;
}

/** Splits a 1CClientBankExchange file into its sections. */
export function readExchangeFile(bytes: Uint8Array): ExchangeFile {
  const { encoding } = jschardet.detect(Buffer.from(bytes.subarray(0, HEAD_BYTES)), {
    detectEncodings: ENCODINGS,
  });
  const text = encoding ? iconv.decode(bytes, encoding) : '';
  if (!text.trimStart().startsWith(SIGNATURE)) refuse({ reason: 'not-a-statement' });

  const file: ExchangeFile = { header: new Section(1), periods: [], documents: [], stopsAt: null };
  let open: { section: Section; end: string } | null = null;
  let number = 0;
  for (const [, line = ''] of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    number++;
    const equals = line.indexOf('=');
    const key = (equals < 0 ? line : line.slice(0, equals)).trim().toLowerCase();
    if (!key) continue;
    const value = equals < 0 ? null : line.slice(equals + 1).trim();
    const ends = key.startsWith(END_OF_FILE);
    if (open && (ends || isOpener(key))) refuse({ reason: 'statement-cut-off', line: number });
    file.stopsAt = ends ? null : number;

    if (isOpener(key)) {
      open = { section: new Section(number), end: ENDS[key] };
      const count = (key === 'секциядокумент' ? file.documents : file.periods).push(open.section);
      if (count > BANK_FILE_LIMITS.payments) refuse({ reason: 'statement-too-large' });
    } else if (key === open?.end) open = null;
    else if (open) open.section.take(key, value, line);
    else if (value !== null) file.header.take(key, value, line);
  }
  return open ? refuse({ reason: 'statement-cut-off', line: file.stopsAt ?? number }) : file;
}
