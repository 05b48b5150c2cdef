import type { walletCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const wallet = (): Subject<typeof walletCommands> => ({
  handlers: {},
  jobs: {},
});
