import type { Notice } from '@lepta/domain';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

const ALSO_SENT: readonly Notice['kind'][] = [
  'identity-approved',
  'identity-rejected',
  'bank-account-changed',
  'installment-due',
];

/**
 * Drafts a notification. Those that also go by e-mail or SMS are sent after the commit, so a failed send
 * never undoes money. A job passes a derived `id`.
 */
export function notify(work: Work, userId: string, notice: Notice, id: string = newId()): void {
  const delivery = ALSO_SENT.includes(notice.kind) ? 'waiting' : 'none';
  work.create('notifications', { id, userId, notice, read: false, delivery, createdAt: work.now });
}
