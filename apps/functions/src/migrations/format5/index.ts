import type { Migration } from '../../core/formats/migration';
import { portfolioPass } from './portfolio';
import { sumReadReceipts } from './readMarks';
import { findTopUps } from './topUps';
import { treasuryPasses } from './treasury';

export const format5: Migration = {
  format: 5,
  passes: [portfolioPass, findTopUps, sumReadReceipts, ...treasuryPasses],
};
