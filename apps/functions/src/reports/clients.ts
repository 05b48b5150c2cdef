import {
  CLIENT_LINES,
  startOfMoscowDay,
  type ClientCount,
  type ClientFigures,
  type ClientLine,
  type Day,
  type User,
} from '@lepta/domain';
import { readRecord, recordOf } from '../core/recordOf';
import type { Context } from '../core/services';
import type { Store } from '../core/store/store';

const CLIENTS: Record<ClientLine, Partial<User>> = {
  unqualified: { role: 'investor', kind: 'person', investorType: 'unqualified' },
  qualified: { role: 'investor', kind: 'person', investorType: 'qualified' },
  investingCompanies: { role: 'investor', kind: 'company' },
  borrowingCompanies: { role: 'borrower', kind: 'company' },
  proprietors: { role: 'borrower', kind: 'proprietor' },
};

const countNow = (store: Store): Promise<ClientFigures['counts']> =>
  readRecord(CLIENT_LINES, (line) =>
    store.count(
      Object.entries({ ...CLIENTS[line], kycStatus: 'approved', closedAt: null }).reduce(
        (users, [field, value]) => users.where(field, '==', value),
        store.collection('users'),
      ),
    ),
  );

/** The day's first count is kept, whoever makes it. */
const todaysCount = ({ store, today }: Context): Promise<ClientCount> =>
  store.guarded(async (work) => {
    if (!(await work.get('clientCounts', today)))
      work.create('clientCounts', { id: today, counts: await countNow(store) });
    return work.need('clientCounts', today);
  });

export async function countClients(context: Context): Promise<void> {
  await todaysCount(context);
}

/** The clients as `end` begins, or as they are now if it has not begun. */
export async function clientsBefore(context: Context, end: Day): Promise<ClientFigures> {
  const { store, today } = context;
  if (end > today) return { counts: await countNow(store), countedLateOn: null };
  const [[anyone], [kept]] = await Promise.all([
    store.list(store.collection('users').where('createdAt', '<', startOfMoscowDay(end)).limit(1)),
    store.list(store.collection('clientCounts').where('id', '>=', end).orderBy('id').limit(1)),
  ]);
  if (!anyone) return { counts: recordOf(CLIENT_LINES, () => 0), countedLateOn: null };
  const { id, counts } = kept ?? (await todaysCount(context));
  return { counts, countedLateOn: id === end ? null : id };
}
