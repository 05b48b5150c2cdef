import type { Options } from 'execa';
import { fromRoot } from './paths';

/** Runs Expo's CLI in a workspace, with no account, telemetry or downloads. */
export const expoIn = (
  workspace: string,
  env: Options['env'] = {},
): Pick<Options, 'cwd' | 'preferLocal' | 'env'> => ({
  cwd: fromRoot(workspace),
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env },
});
