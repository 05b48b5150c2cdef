import { DAY, MINUTE } from '@lepta/domain';
import type { Context } from '../services';
import type { Alert } from '../store/collections';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import type { Sweep } from '../sweeps';
import { deliver, type Localised } from './senders';

const TRY_AGAIN_AFTER = 10 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

/**
 * Drafts a message to every admin, unless one was ever drafted under this key. It goes after the commit, in both
 * languages, since the server does not know which one a member of staff reads.
 */
export async function alertAdmins(
  work: Work,
  key: string,
  { subject, text, alsoTo }: Record<'subject' | 'text', Localised> & Pick<Alert, 'alsoTo'>,
): Promise<void> {
  const id = derivedId('alert', key);
  if (await work.get('alerts', id)) return;
  work.create('alerts', {
    id,
    subject: `Лепта: ${subject.ru} / ${subject.en}`,
    text: `${text.ru}\n\n${text.en}`,
    ...(alsoTo && { alsoTo }),
    delivery: 'waiting',
    sentTo: [],
    triedAt: 0,
    createdAt: work.now,
  });
}

/** Takes the alert's turn, so that two runs at once send it once. Null if it is not due. */
async function takeTurn(work: Work, id: string): Promise<Alert | null> {
  const alert = await work.need('alerts', id);
  if (alert.delivery !== 'waiting' || work.now < alert.triedAt + TRY_AGAIN_AFTER) return null;
  work.update('alerts', id, { triedAt: work.now });
  return alert;
}

async function send({ store, services, now }: Context, alert: Alert): Promise<void> {
  const { id, subject, text, alsoTo, createdAt } = alert;
  const roles = alsoTo ? ['admin', alsoTo] : ['admin'];
  const sentTo = [...alert.sentTo];
  let delivery: Alert['delivery'] = 'sent';
  for (const member of await store.list(
    store.collection('staff').where('roles', 'array-contains-any', roles),
  )) {
    if (sentTo.includes(member.id)) continue;
    try {
      await deliver(services, { to: member.identifier, subject, text });
      sentTo.push(member.id);
    } catch (error) {
      // A mail server's own words may quote the address.
      const { name, code } = error as NodeJS.ErrnoException;
      services.log.error('An alert could not be sent', { alertId: id, cause: code ?? name });
      delivery = now > createdAt + GIVE_UP_AFTER ? 'failed' : 'waiting';
    }
  }
  await store.guarded((work) => work.update('alerts', id, { sentTo, delivery }));
}

export const deliverAlerts: Sweep = {
  schedule: 'everyMinute',
  async run(context) {
    const { store } = context;
    for await (const { id } of store.scan(store.collection('alerts').where('delivery', '==', 'waiting'))) {
      const alert = await store.guarded((work) => takeTurn(work, id));
      if (alert) await send(context, alert);
    }
  },
};
