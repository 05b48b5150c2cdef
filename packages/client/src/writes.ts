import type { Preferences } from '@lepta/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import type { Client } from './client';
import { useClient } from './ClientProvider';
import { Unanswered } from './failure';
import { unreadNotificationsOf } from './queries/account';
import { readList } from './readers';
import { useSend } from './useSend';

const MARKS_A_COMMIT = 200;

type Write<Input> = (client: Client, input: Input) => Promise<void>;

// The rules let a client write its preferences, read marks and auto-invest's off switch, and nothing else.

export const savePreferences: Write<Preferences> = (client, changes) =>
  client.commit([{ collection: 'preferences', id: changes.id, fields: { ...changes }, mayCreate: true }]);

const markRead: Write<string[]> = (client, ids) =>
  client.commit(ids.map((id) => ({ collection: 'notifications', id, fields: { read: true } })));

export const markNotificationRead: Write<string> = (client, id) => markRead(client, [id]);

export const markAllNotificationsRead: Write<string> = async (client, userId) => {
  const unread = await readList(client.firestore, unreadNotificationsOf(userId, MARKS_A_COMMIT));
  if (unread.length === 0) return;
  await markRead(
    client,
    unread.map(({ id }) => id),
  );
  if (unread.length === MARKS_A_COMMIT) await markAllNotificationsRead(client, userId);
};

/** It stays off, even if a cash-out had only paused it. */
export const switchAutoInvestOff: Write<string> = (client, id) =>
  client.commit([{ collection: 'autoInvestSettings', id, fields: { enabled: false, paused: false } }]);

export function useWrite<Input>(write: Write<Input>): UseMutationResult<void, Error, Input> {
  const client = useClient();
  const { connectivity } = client;
  return useSend(async (input) => {
    if (!connectivity.getState().hasNetwork) throw new Unanswered('offline');
    try {
      await write(client, input);
    } catch (error) {
      if (error instanceof Unanswered) connectivity.setState({ databaseAnswers: false });
      throw error;
    }
  });
}
