import type { accountCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const account = (): Subject<typeof accountCommands> => ({
  handlers: { ping: async () => null },
  jobs: {},
});
