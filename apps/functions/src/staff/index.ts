import type { staffCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const staff = (): Subject<typeof staffCommands> => ({
  handlers: {},
  jobs: {},
});
