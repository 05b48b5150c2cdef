import type { accountCommands } from '@lepta/domain';
import { deliverAlerts } from '../core/messaging/alerts';
import type { Subject } from '../core/subject';
import { closeAccount, reviewClosing } from './closing';
import { deliverNotices } from './deliverNotices';
import { signOutEverywhere } from './sessions';

export const account = (): Subject<typeof accountCommands> => ({
  handlers: { ping: async () => null, signOutEverywhere, reviewClosing, closeAccount },
  jobs: {},
  sweeps: { deliverNotices: { schedule: 'everyMinute', run: deliverNotices }, deliverAlerts },
});
