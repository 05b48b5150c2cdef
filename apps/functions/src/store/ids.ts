import { createHash, randomBytes } from 'node:crypto';

/** Random, so ids spread over Firestore's key range and say nothing about their owner. */
export const newId = (): string => randomBytes(12).toString('hex');

/** The same parts always give the same id, so creating the document twice fails. */
export const derivedId = (...parts: (string | number)[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
