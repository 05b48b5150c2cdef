import type { Notice, UserNotification } from '@lepta/domain';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

/** The notices that have words for an e-mail or SMS. */
export type SentNotice = Notice & {
  kind:
    | 'identity-approved'
    | 'identity-rejected'
    | 'identifier-changed'
    | 'money-held'
    | 'tax-residency-changed'
    | 'bank-account-changed'
    | 'standing-withdrawal-stopped'
    | 'cash-out-ended'
    | 'question-asked'
    | 'terms-offered'
    | 'application-rejected'
    | 'money-left-behind'
    | 'loan-cancelled'
    | 'loan-payout-failed'
    | 'installment-due'
    | 'arrears-reminder'
    | 'repayment-received'
    | 'repayment-reversed'
    | 'debt-arose'
    | 'loan-overdue'
    | 'loan-defaulted'
    | 'loan-repaid'
    | 'restructuring-offered'
    | 'restructuring-declined';
};

const notifying =
  <Told extends Notice>(delivery: UserNotification['delivery'], write: 'create' | 'set' = 'create') =>
  (work: Work, userId: string, notice: Told, id: string = newId()): void =>
    work[write]('notifications', { id, userId, notice, read: false, delivery, createdAt: work.now });

/** Drafts a notification for the app. A job passes a derived `id`. */
export const notify = notifying<Notice>('none');

/** It takes the place of the notification with this `id`, if there is one, and is unread again. */
export const notifyAfresh = notifying<Notice>('none', 'set');

/** As `notify`, and it also goes by e-mail or SMS. That is after the commit, so a failed send never undoes money. */
export const notifyAndSend = notifying<SentNotice>('waiting');
