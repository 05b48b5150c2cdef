import type { businessesCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { borrowerRecords } from './borrowerRecords';

export const businesses = (): Subject<typeof businessesCommands> => ({
  handlers: { borrowerRecords },
  jobs: {},
});
