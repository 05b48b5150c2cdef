import { mustDeclare, yearOf } from '@lepta/domain';
import { notify } from '../core/messaging/notify';
import { derivedId } from '../core/store/ids';
import type { Work } from '../core/store/work';
import type { Sweep } from '../core/sweeps';

const MARK = 'other-platforms';

async function ask(work: Work, investorIds: string[]): Promise<void> {
  const year = yearOf(work.today);
  const noticeOf = (id: string): string => derivedId(MARK, id, `${year}`);
  await work.load(
    investorIds.flatMap((id) => [
      ['users', id],
      ['wallets', id],
      ['notifications', noticeOf(id)],
    ]),
  );
  for (const id of investorIds) {
    const [user, wallet] = [work.peek('users', id), work.peek('wallets', id)];
    if (!user || !wallet?.declaredByYear || work.peek('notifications', noticeOf(id))) continue;
    if (mustDeclare({ investorType: user.investorType, wallet }, work.today))
      notify(work, id, { kind: 'other-platforms-asked', year }, noticeOf(id));
  }
}

/** The app asks at the year's first purchase, which an investor on auto-invest never sees. */
export const askAboutOtherPlatforms: Sweep = {
  schedule: 'everyHour',
  hours: [0],
  async run({ store, services, today }) {
    const round = `${yearOf(today)}`;
    if ((await store.get('sweepMarks', MARK))?.round === round) return;
    for await (const page of store.pages(store.collection('autoInvestSettings'), services.tuning.chunkSize)) {
      const investorIds = page.filter(({ enabled, paused }) => enabled || paused).map(({ id }) => id);
      await store.guarded((work) => ask(work, investorIds));
    }
    await store.guarded((work) => work.set('sweepMarks', { id: MARK, round }));
  },
};
