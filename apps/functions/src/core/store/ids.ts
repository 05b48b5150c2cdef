import { hash, randomBytes } from 'node:crypto';

/** Random, so ids spread over Firestore's key range and say nothing about their owner. */
export const newId = (): string => randomBytes(12).toString('hex');

/** The same parts always give the same id, so creating the document twice fails. */
export const derivedId = (...parts: (string | number)[]): string =>
  hash('sha256', JSON.stringify(parts)).slice(0, 32);
