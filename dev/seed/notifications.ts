import { readWholeSummary } from '../../apps/functions/src/portfolio/archive';
import { emailOf } from '../demoLogins';
import type { Cast } from './cast';

/** The demo logins read what has come so far. There is no command for it: the app writes these marks itself. */
export async function readNotifications({ platform, investor, trader, borrowers }: Cast): Promise<void> {
  const borrower = Object.values(borrowers).filter(({ identifier }) => identifier === emailOf('borrower'));
  for (const { id } of [investor, trader, ...borrower])
    await platform.store.guarded(async (work) => {
      for (const notification of await work.list(work.collection('notifications').where('userId', '==', id)))
        work.update('notifications', notification.id, { read: true });
      const repaymentsReadSum = (await readWholeSummary(work, id))?.received?.[work.today] ?? 0;
      work.set('preferences', { id, repaymentsReadAt: work.now, repaymentsReadSum });
    });
}
