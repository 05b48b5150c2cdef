import type { CommandName } from '@lepta/domain';
import { createContext } from 'react';

/** `not-done` covers a refusal, a lost answer and a proposal that awaits approval. */
export type CommandProgress = 'sent' | 'done' | 'not-done';

export type ProgressListener = (command: CommandName, progress: CommandProgress) => void;

/** Hears how the commands of the forms under it fare. */
export const CommandProgressContext = createContext<ProgressListener>(() => {});
