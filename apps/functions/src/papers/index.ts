import type { papersCommands } from '@lepta/domain';
import type { Subject } from '../subject';

export const papers = (): Subject<typeof papersCommands> => ({
  handlers: {},
  jobs: {},
});
