import fc from 'fast-check';

/** What parsers stumble on: separators, marks of two classes, invisible and astral letters, half a letter. */
const AWKWARD = [
  ..."019 .,-+=@/'№₽%aяЁ\n\r\t\0\u00a0\u200b\ufeff\u2028\u0301\u0f73\ufdfa𝒜",
  ...[
    '\u0301\u0316',
    '\u0301\u200b\u0316',
    '\ud835',
    'я\n',
    '\r\n',
    'a.',
    ' 000',
    'xn--',
    '1e9',
    '__proto__',
  ],
];

/** A valid text with some edits, the last of which can be repeated to make it as long as wanted. */
export interface Mutant {
  head: string;
  repeated: string;
  tail: string;
}

export const stretch = ({ head, repeated, tail }: Mutant, length: number) =>
  head + repeated.repeat(Math.ceil(length / repeated.length)) + tail;

export function mutantsOf(sample: string): fc.Arbitrary<Mutant> {
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
    { weight: 2, arbitrary: fc.constantFrom(...sample.split(/(?<=\n)/)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }) },
  );
  const pieces = (minLength: number) =>
    fc.array(piece, { minLength, maxLength: 3 }).map((all) => all.join(''));
  const place = fc.noBias(fc.nat(sample.length));
  const edits = fc.array(fc.tuple(place, fc.nat(12), pieces(0)), { maxLength: 2 });

  return fc.tuple(edits, place, pieces(1)).map(([all, at, repeated]) => {
    let text = sample;
    for (const [start, cut, put] of all) text = text.slice(0, start) + put + text.slice(start + cut);
    return { head: text.slice(0, at), repeated, tail: text.slice(at) };
  });
}
