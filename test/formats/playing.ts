import { spendable, sum, type Day } from '@lepta/domain';
import type { Actor, Platform } from '../../dev/driver/platform';
import { payDue } from '../../dev/driver/servicing';
import { passTo } from '../support/servicing';

export const statusOf = async ({ store }: Platform, loanId: string) =>
  (await store.need('loans', loanId)).status;

/** By how much an action changes what an investor can spend. */
export async function gainOf(platform: Platform, investor: Actor, action: () => Promise<unknown>) {
  const balance = async () => spendable(await platform.store.need('wallets', investor.id));
  const before = await balance();
  await action();
  return (await balance()) - before;
}

/** All that a loan has ever paid into these investors' wallets. */
export async function receivedFrom({ store }: Platform, loanId: string, ...investors: Actor[]) {
  const rows = await store.list(store.collection('transactions').where('loanId', '==', loanId));
  const theirs = rows.filter(({ userId }) => investors.some(({ id }) => id === userId));
  const total = (wanted: string) => sum(theirs.map(({ type, amount }) => (type === wanted ? amount : 0)));
  return { principal: total('principal'), interest: total('interest'), refund: total('refund') };
}

/** Lets time pass to `lastDay`, while these loans' borrowers pay each installment on its day. */
export async function payOnTimeUntil(platform: Platform, staff: Actor, loanIds: string[], lastDay: Day) {
  while (platform.today < lastDay) {
    const loans = await Promise.all(loanIds.map((id) => platform.store.need('loans', id)));
    const dueDates = loans.flatMap(({ nextDueDate }) => nextDueDate ?? []);
    const [nextStop] = [...dueDates.filter((day) => day > platform.today), lastDay].sort();
    await passTo(platform, nextStop);
    for (const { id, nextDueDate } of loans) if (nextDueDate === nextStop) await payDue(platform, staff, id);
  }
}
