import type { Migration } from '../../core/formats/migration';
import { applicationPasses } from './applications';
import { businessPasses } from './businesses';
import { openCollectionCases } from './collectionCases';
import { exposurePasses } from './exposures';
import { sumOverdueByYear } from './overdueByYear';
import { portfolioPass } from './portfolio';
import { sumReadReceipts } from './readMarks';
import { quoteReturnedPayments } from './returns';
import { hideReversalNotes } from './reversalNotes';
import { findTopUps } from './topUps';
import { treasuryPasses } from './treasury';
import { widenSearchKeys } from './searchKeys';

export const format5: Migration = {
  format: 5,
  passes: [
    ...businessPasses,
    portfolioPass,
    sumOverdueByYear,
    ...exposurePasses,
    findTopUps,
    sumReadReceipts,
    ...treasuryPasses,
    widenSearchKeys,
    quoteReturnedPayments,
    hideReversalNotes,
    openCollectionCases,
    ...applicationPasses,
  ],
};
