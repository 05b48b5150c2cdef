import type { loansCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const loans = (): Subject<typeof loansCommands> => ({
  handlers: {},
  jobs: {},
});
