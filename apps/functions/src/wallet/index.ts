import type { walletCommands } from '@lepta/domain';
import type { Subject } from '../subject';
import { saveBankAccount, withdraw } from './withdrawals';

export const wallet = (): Subject<typeof walletCommands> => ({
  handlers: { saveBankAccount, withdraw },
  jobs: {},
});
