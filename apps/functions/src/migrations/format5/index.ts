import type { Migration } from '../../core/formats/migration';
import { sumReadReceipts } from './readMarks';
import { findTopUps } from './topUps';

export const format5: Migration = {
  format: 5,
  passes: [findTopUps, sumReadReceipts],
};
