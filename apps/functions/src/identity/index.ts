import type { identityCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const identity = (): Subject<typeof identityCommands> => ({
  handlers: {},
  jobs: {},
});
