import type { collectionsCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { addPrivateNote, logCall, releaseCase, takeCase } from './calls';
import { ageDefaultedCases } from './cases';
import { exportLenders, printDemand } from './files';
import { chaseArrears } from './messages';

export const collections = (): Subject<typeof collectionsCommands> => ({
  handlers: { logCall, addPrivateNote, takeCase, releaseCase, printDemand, exportLenders },
  jobs: {},
  sweeps: { ageDefaultedCases, chaseArrears },
});
