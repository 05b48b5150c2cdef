/** Why a typed value was refused. It travels as a zod message, and the apps word it. */
const PROBLEMS = [
  'required',
  'invalid',
  'too-long',
  'phone',
  'email',
  'identifier',
  'not-a-number',
  'ambiguous-number',
  'too-many-decimals',
  'not-whole',
  'not-positive',
  'negative',
  'too-large',
  'out-of-range',
  'amount-out-of-range',
  'date',
  'future-date',
  'before-start',
  'under-age',
  'full-name',
  'mixed-alphabets',
  'unwritable',
  'unprintable',
  'digits',
  'passport',
  'inn',
  'ogrn',
  'record-number',
  'ogrnip',
  'not-ogrnip',
  'proprietor-number',
  'not-the-proprietor',
  'proprietor-invests',
  'kpp',
  'bik',
  'card-number',
  'not-rubles',
  'account',
  'corr-account',
  'person-account',
  'company-account',
  'proprietor-account',
  'treasury-account',
  'consent',
] as const;

export type Problem = (typeof PROBLEMS)[number];

/** A problem with the figures that its wording needs: `out-of-range:3:36`. */
export const problem = (key: Problem, ...figures: number[]): string => [key, ...figures].join(':');

/** The reverse of `problem`. A message that is none of ours reads as `invalid`. */
export function readProblem(message: string): { key: Problem; figures: number[] } {
  const [name, ...figures] = message.split(':');
  const key = PROBLEMS.find((known) => known === name);
  return key ? { key, figures: figures.map(Number) } : { key: 'invalid', figures: [] };
}
