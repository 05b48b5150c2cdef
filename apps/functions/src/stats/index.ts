import type { statsCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const stats = (): Subject<typeof statsCommands> => ({
  handlers: {},
  jobs: {},
});
