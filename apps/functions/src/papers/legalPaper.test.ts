import { LEGAL_TEXTS, LEGAL_VERSIONS } from '@lepta/domain';
import { expect, test } from 'vitest';
import { wordingOf } from './legalPaper';

test.each(LEGAL_TEXTS)('each version of %s keeps a wording of its own', (text) => {
  const wordings = Array.from({ length: LEGAL_VERSIONS[text] }, (_, index) => wordingOf(text, index + 1));
  expect(wordings).not.toContain(undefined);
  expect(new Set(wordings.map((each) => JSON.stringify(each))).size).toBe(LEGAL_VERSIONS[text]);
});
