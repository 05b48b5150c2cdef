import type { papersCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { acceptLegalText } from './consents';
import { readHistory } from './history';
import { renderPaper } from './renderPaper';

export const papers = (): Subject<typeof papersCommands> => ({
  handlers: { acceptLegalText, readHistory, renderPaper },
  jobs: {},
});
