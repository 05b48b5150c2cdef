import {
  DAY,
  dueNow,
  isIssued,
  isShortOfPayoff,
  MINUTE,
  openQuestions,
  stateOn,
  type Instant,
  type LoanStatus,
  type Notice,
  type UserNotification,
} from '@lepta/domain';
import pMap from 'p-map';
import { arrearsMessage } from '../collections/messages';
import { isTimeToChase } from '../collections/timing';
import type { SentNotice } from '../core/messaging/notify';
import { deliver, type Localised, type Message } from '../core/messaging/senders';
import type { Context } from '../core/services';
import type { Work } from '../core/store/work';
import { readLoanRecords } from '../portfolio/schedules';
import { loanText, noticeText } from './noticeText';

const TRY_AGAIN_AFTER = 10 * MINUTE;
const GIVE_UP_AFTER = DAY;

const SENDER: Localised = { ru: 'Лепта', en: 'Lepta' };
const SUBJECT: Localised = { ru: 'Уведомление от Лепты', en: 'A notice from Lepta' };

const ARREARS: Partial<Record<Notice['kind'], LoanStatus>> = {
  'loan-overdue': 'overdue',
  'loan-defaulted': 'default',
};

const isOfArrears = ({ notice }: UserNotification): boolean =>
  notice.kind in ARREARS || notice.kind === 'arrears-reminder';

const isDue = ({ delivery, triedAt = 0 }: UserNotification, now: Instant): boolean =>
  delivery === 'waiting' && now >= triedAt + TRY_AGAIN_AFTER;

/** A shortfall or arrears may be made up before word of them goes out, as by a statement's next line. */
async function isMadeUp(work: Work, notice: Notice): Promise<boolean> {
  if (!('loanId' in notice) || (notice.kind !== 'repayment-received' && !ARREARS[notice.kind])) return false;
  const state = stateOn(await readLoanRecords(work, notice.loanId), work.today);
  if (notice.kind === 'repayment-received') return dueNow(state) === 0 && !isShortOfPayoff(state);
  return state.status !== ARREARS[notice.kind];
}

/** A question may be answered, or its application closed, before word of it goes out. */
async function needsNoAnswer(work: Work, loanId: string): Promise<boolean> {
  return openQuestions(await work.need('loans', loanId), await work.need('loanFiles', loanId)).length === 0;
}

/** The notice with the figures of the moment when it goes out. Null if it is no longer true. */
async function asItStands(work: Work, { id, notice }: UserNotification): Promise<Notice | null> {
  if (notice.kind === 'question-asked') return (await needsNoAnswer(work, notice.loanId)) ? null : notice;
  if (notice.kind !== 'arrears-reminder') return (await isMadeUp(work, notice)) ? null : notice;
  const message = arrearsMessage(await readLoanRecords(work, notice.loanId), work.today);
  return message?.id === id ? message.notice : null;
}

/** Takes the notification's turn, so that two runs at once send it once. Null if it is not due. */
async function takeTurnToSend(work: Work, id: string): Promise<Message | null> {
  const notification = await work.need('notifications', id);
  if (!isDue(notification, work.now)) return null;
  const { userId } = notification;
  const notice = await asItStands(work, notification);
  if (!notice) {
    work.update('notifications', id, { delivery: 'none' });
    return null;
  }
  work.update('notifications', id, { notice, triedAt: work.now });

  const [user, preferences, loan] = await Promise.all([
    work.need('users', userId),
    work.get('preferences', userId),
    'loanId' in notice ? work.get('loans', notice.loanId) : null,
  ]);
  const language = preferences?.language ?? 'ru';
  const sentences = [noticeText(notice as SentNotice), ...(loan && isIssued(loan) ? [loanText(loan)] : [])];
  const text = `${SENDER[language]}: ${sentences.map((each) => each[language]).join(' ')}`;
  return { to: 'to' in notice ? notice.to : user.identifier, subject: SUBJECT[language], text };
}

/** Sends the notifications that also go by e-mail or SMS. One that fails is tried again for a day. */
export async function deliverNotices(context: Context): Promise<void> {
  const { store, services, now } = context;
  const { chunkSize, concurrency } = services.tuning;
  const mark = (id: string, delivery: 'sent' | 'failed'): Promise<void> =>
    store.guarded((work) => work.update('notifications', id, { delivery }));

  const waiting = store.collection('notifications').where('delivery', '==', 'waiting');
  for await (const page of store.pages(waiting, chunkSize)) {
    const holdsArrears = page.some(isOfArrears) && !(await isTimeToChase(context));
    await pMap(
      page.filter((each) => isDue(each, now) && !(holdsArrears && isOfArrears(each))),
      async ({ id, createdAt, triedAt }) => {
        try {
          const message = await store.guarded((work) => takeTurnToSend(work, id));
          if (!message) return;
          await deliver(services, message);
          await mark(id, 'sent');
        } catch (error) {
          // A mail server's own words may quote the address.
          const { name, code } = error as NodeJS.ErrnoException;
          services.log.error('A notice could not be sent', { notificationId: id, cause: code ?? name });
          if (triedAt && now > createdAt + GIVE_UP_AFTER) await mark(id, 'failed');
        }
      },
      { concurrency, stopOnError: false },
    );
  }
}
