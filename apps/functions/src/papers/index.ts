import type { papersCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { acceptLegalText } from './consents';
import { readHistory } from './history';
import { readContracts } from './register/readContracts';
import { renderPaper } from './renderPaper';

export const papers = (): Subject<typeof papersCommands> => ({
  handlers: { acceptLegalText, readHistory, readContracts, renderPaper },
  jobs: {},
});
