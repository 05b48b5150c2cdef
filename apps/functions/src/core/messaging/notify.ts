import type { Notice, UserNotification } from '@lepta/domain';
import { newId } from '../store/ids';
import type { Work } from '../store/work';

const notifying =
  (delivery: UserNotification['delivery']) =>
  (work: Work, userId: string, notice: Notice, id: string = newId()): void =>
    work.create('notifications', { id, userId, notice, read: false, delivery, createdAt: work.now });

/** Drafts a notification for the app. A job passes a derived `id`. */
export const notify = notifying('none');

/** The same, and it also goes by e-mail or SMS. That is after the commit, so a failed send never undoes money. */
export const notifyAndSend = notifying('waiting');
