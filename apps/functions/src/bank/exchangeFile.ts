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

/** The `Key=Value` lines of one account period or one document. Banks differ in the case of the keys. */
export class Section {
  private readonly values = new Map<string, string>();
  private lastKey = '';

  constructor(readonly line: number) {}

  /** A line with no key of its own is the rest of a value that held a line break. */
  take(key: string, value: string | null, line: string): void {
    const continues = value === null || (!!this.values.get(key) && this.values.get(key) !== value);
    if (!continues) this.lastKey = key;
    this.values.set(this.lastKey, continues ? `${this.values.get(this.lastKey) ?? ''} ${line}` : value);
  }

  text(key: string, longest = 40): string {
    return bankText(this.values.get(key.toLowerCase()) ?? '', longest);
  }

  read<Value>(field: string, input: Input<Value>): Value {
    const value = this.text(field);
    return (
      input.safeParse(value).data ?? refuse({ reason: 'statement-bad-value', line: this.line, field, value })
    );
  }

  readIfGiven<Value>(field: string, input: Input<Value>): Value | null {
    return this.text(field) ? this.read(field, input) : null;
  }
}

interface ExchangeFile {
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

  const file: ExchangeFile = { periods: [], documents: [], stopsAt: null };
  let open: { section: Section; end: string } | null = null;
  let number = 0;
  for (const [, line = ''] of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    number++;
    const equals = line.indexOf('=');
    const key = (equals < 0 ? line : line.slice(0, equals)).trim().toLowerCase();
    if (!key) continue;
    const ends = key.startsWith(END_OF_FILE);
    if (open && (ends || isOpener(key))) refuse({ reason: 'statement-cut-off', line: number });
    file.stopsAt = ends ? null : number;

    if (isOpener(key)) {
      open = { section: new Section(number), end: ENDS[key] };
      const count = (key === 'секциядокумент' ? file.documents : file.periods).push(open.section);
      if (count > BANK_FILE_LIMITS.payments) refuse({ reason: 'statement-too-large' });
    } else if (key === open?.end) open = null;
    else open?.section.take(key, equals < 0 ? null : line.slice(equals + 1).trim(), line);
  }
  return open ? refuse({ reason: 'statement-cut-off', line: file.stopsAt ?? number }) : file;
}
