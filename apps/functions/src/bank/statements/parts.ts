import type { StatementImport } from '@lepta/domain';
import { derivedId } from '../../core/store/ids';

/** With every text at its longest, so many lines still fit in one document. */
export const PART_SIZE = 200;

export const partId = (importId: string, index: number): string => derivedId(importId, index);

export const partIds = ({ id, count }: StatementImport): string[] =>
  Array.from({ length: Math.ceil(count / PART_SIZE) }, (_, index) => partId(id, index));
