import type { autoInvestCommands, AutoInvestTask } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { blockBorrower, unblockBorrower } from './blocks';
import { listProspects, placeAutoInvest } from './commands';
import { askAboutOtherPlatforms } from './otherPlatforms';
import { runAutoInvest } from './run';
import { reinvestDaily } from './triggers';

export const autoInvest = (): Subject<typeof autoInvestCommands, AutoInvestTask> => ({
  handlers: { placeAutoInvest, listProspects, blockBorrower, unblockBorrower },
  jobs: { 'auto-invest': runAutoInvest },
  sweeps: { reinvestDaily, askAboutOtherPlatforms },
});
