import * as z from 'zod';
import type { Day } from '../calendar';
import { answers, direct } from '../commands/define';
import { textInput } from '../inputs';

/** `bytes` holds for a file both zipped and unzipped. The Bank's has about 1,400 entries in 0.7 MB. */
export const DIRECTORY_LIMITS = { bytes: 2 * 2 ** 20, entries: 4000 };

export type DirectoryRefusal =
  | { reason: 'not-a-directory' }
  | { reason: 'directory-partial' }
  | { reason: 'directory-too-large' }
  | { reason: 'directory-outdated'; day: Day; loaded: Day }
  | { reason: 'bank-not-listed' }
  | { reason: 'bank-closed' };

export const directoryCommands = {
  /** Takes the Bank of Russia's ED807 file, zipped or not, in place of the last. */
  loadDirectory: direct(
    ['treasury'],
    z.object({ fileName: textInput(255), base64: z.string() }),
    answers<{ day: Day; count: number }>(),
  ),
};
