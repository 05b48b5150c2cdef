import type { bankCommands, BankTask } from '@lepta/domain';
import type { Subject } from '../subject';

export const bank = (): Subject<typeof bankCommands, BankTask> => ({
  handlers: {},
  jobs: {},
});
