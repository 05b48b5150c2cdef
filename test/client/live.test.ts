import {
  ClientProvider,
  connectFirebase,
  createClient,
  notificationsOf,
  useList,
  usePagedList,
} from '@lepta/client';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, enableNetwork } from 'firebase/firestore';
import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { test as base, expect, onTestFinished } from 'vitest';
import { openDatabase } from '../../dev/driver/emulator';

// The SDK waits up to a minute between its attempts to reconnect.
const soon = (read) => expect.poll(read, { timeout: 180_000 });

const test = base.extend('app', () => {
  const database = openDatabase();
  const firebase = connectFirebase({ projectId: database.projectId, apiKey: 'key' }, inMemoryPersistence);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST!.split(':');
  connectFirestoreEmulator(firebase.firestore, host, Number(port), { mockUserToken: 'owner' });
  const client = createClient(firebase, () => 'request');
  return {
    client,
    store: (id: string, createdAt: number, read = false) =>
      database.connection.firestore.doc(`notifications/${id}`).set({ id, userId: 'anna', createdAt, read }),
    /** Mounts a hook, and gives its latest result. */
    mount(useHook) {
      const results = [];
      const Probe = () => void results.push({ ...useHook() });
      const root = create(createElement(ClientProvider, { client }, createElement(Probe)));
      onTestFinished(async () => {
        root.unmount();
        await deleteApp(firebase.auth.app);
        await database.close();
      });
      return () => results.at(-1);
    },
  };
});

test('every loaded page stays live, with no gap or repeat where items tie or arrive', async ({ app }) => {
  for (const id of ['a', 'b', 'c', 'd', 'e']) await app.store(id, 1);
  const list = app.mount(function useTwoAtATime() {
    return usePagedList({ ...notificationsOf('anna'), limit: 2 });
  });
  const shown = () =>
    list()
      ?.data?.map(({ id, read }) => (read ? id.toUpperCase() : id))
      .join('');

  await soon(shown).toBe('ed');
  await list().fetchNextPage();
  await soon(shown).toBe('edcb');
  await app.store('f', 2);
  await soon(shown).toBe('fedc');
  await app.store('c', 1, true);
  await soon(shown).toBe('fedC');
  await list().fetchNextPage();
  await soon(shown).toBe('fedCba');
});

test('a lost connection keeps the saved data, and its return renews it', async ({ app }) => {
  const { firestore, queries, connectivity } = app.client;
  await disableNetwork(firestore);
  queries.setQueryData(['list', notificationsOf('anna')], [{ id: 'saved' }]);
  await app.store('new', 1);
  const list = app.mount(function useAll() {
    return useList(notificationsOf('anna'));
  });

  await soon(() => list()?.error?.reason).toBe('unreachable');
  expect(list().data).toEqual([{ id: 'saved' }]);
  expect(connectivity.getState().databaseAnswers).toBe(false);

  await enableNetwork(firestore);
  await soon(() => list().data).toMatchObject([{ id: 'new' }]);
  expect(connectivity.getState().databaseAnswers).toBe(true);
});
