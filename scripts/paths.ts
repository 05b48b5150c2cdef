import path from 'node:path';

export const fromRoot = (...parts: string[]): string => path.join(import.meta.dirname, '..', ...parts);
