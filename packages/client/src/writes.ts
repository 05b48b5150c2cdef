import type { Preferences } from '@lepta/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { doc, runTransaction, type Firestore, type Transaction } from 'firebase/firestore';
import { useClient } from './ClientProvider';
import { explain, Unanswered } from './failure';
import { unreadNotificationsOf } from './queries/account';
import { readList } from './readers';
import { useSend } from './useSend';

const MARKS_A_COMMIT = 200;

type Write<Input> = (firestore: Firestore, input: Input) => Promise<void>;

/** Unlike a plain write, a transaction fails when offline instead of waiting in the SDK's queue. */
const writeNow = (firestore: Firestore, write: (transaction: Transaction) => void): Promise<void> =>
  runTransaction(firestore, async (transaction) => void write(transaction), { maxAttempts: 1 }).catch(
    explain,
  );

// The rules let a client write its preferences, read marks and auto-invest's off switch, and nothing else.

export const savePreferences: Write<Preferences> = (firestore, changes) =>
  writeNow(firestore, (write) =>
    write.set(doc(firestore, 'preferences', changes.id), changes, { merge: true }),
  );

const markRead: Write<string[]> = (firestore, ids) =>
  writeNow(firestore, (write) => {
    for (const id of ids) write.update(doc(firestore, 'notifications', id), { read: true });
  });

export const markNotificationRead: Write<string> = (firestore, id) => markRead(firestore, [id]);

export const markAllNotificationsRead: Write<string> = async (firestore, userId) => {
  const unread = await readList(firestore, unreadNotificationsOf(userId, MARKS_A_COMMIT));
  await markRead(
    firestore,
    unread.map(({ id }) => id),
  );
  if (unread.length === MARKS_A_COMMIT) await markAllNotificationsRead(firestore, userId);
};

/** It stays off, even if a cash-out had only paused it. */
export const switchAutoInvestOff: Write<string> = (firestore, userId) =>
  writeNow(firestore, (write) =>
    write.update(doc(firestore, 'autoInvestSettings', userId), { enabled: false, paused: false }),
  );

export function useWrite<Input>(write: Write<Input>): UseMutationResult<void, Error, Input> {
  const { firestore, connectivity } = useClient();
  return useSend(async (input) => {
    if (!connectivity.getState().hasNetwork) throw new Unanswered('offline');
    try {
      await write(firestore, input);
    } catch (error) {
      if (error instanceof Unanswered) connectivity.setState({ databaseAnswers: false });
      throw error;
    }
  });
}
