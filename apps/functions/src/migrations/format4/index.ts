import type { Migration } from '../../core/formats/migration';
import { describeEntries } from './auditTrail';
import { proposeHandEntries } from './payments';
import { payoutPasses } from './payouts';

export const format4: Migration = {
  format: 4,
  passes: [
    proposeHandEntries,
    ...payoutPasses,
    // Last, since it reads the proposals that the other passes make.
    describeEntries,
  ],
};
