const LONGEST_TEXT = 500;
const LONGEST_LIST = 50;
const SECRET = /passport|hash$|^code$|^memo$/i;

function shortened(key: string, value: unknown): unknown {
  if (SECRET.test(key)) return undefined;
  if (typeof value === 'string' && value.length > LONGEST_TEXT)
    return `${[...value].slice(0, LONGEST_TEXT).join('')}…`;
  return Array.isArray(value) ? value.slice(0, LONGEST_LIST) : value;
}

/** JSON that is fit for the audit trail: no secrets, and long texts and lists cut short. */
export const briefJson = (value: unknown): string => JSON.stringify(value ?? null, shortened);
