import type { authCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { resolveRequest } from './resolveRequest';
import { requestCode, verifyCode } from './signIn';

export const auth = (): Subject<typeof authCommands> => ({
  handlers: { requestCode, verifyCode, resolveRequest },
  jobs: {},
});
