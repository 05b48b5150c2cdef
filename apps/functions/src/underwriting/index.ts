import type { underwritingCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { addBorrowerStatement, removeBorrowerStatement } from './statements';

export const underwriting = (): Subject<typeof underwritingCommands> => ({
  handlers: { addBorrowerStatement, removeBorrowerStatement },
  jobs: {},
});
