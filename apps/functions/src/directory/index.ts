import type { directoryCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { loadDirectory } from './load';

export const directory = (): Subject<typeof directoryCommands> => ({ handlers: { loadDirectory }, jobs: {} });
