import { availableOf, emptyWallet, newUser, rubles, type Kopecks, type Strategy } from '@lepta/domain';
import { settingsOf } from '../../apps/functions/src/autoInvest/settings';
import { inChunks } from '../../apps/functions/src/core/jobs/chunks';
import { post } from '../../apps/functions/src/core/ledger/post';
import { newId } from '../../apps/functions/src/core/store/ids';
import { personInn } from '../../dev/driver/fictional';
import { BUY_ANYTHING } from '../../dev/driver/investing';
import type { Platform } from '../../dev/driver/platform';

/** An assignment names its buyer, and the tax register everyone who is paid interest. */
export const profileOf = (id: string) => ({
  ...{ id, userId: id, fullName: 'Орлова Анна Сергеевна', birthDate: '1985-04-12', inn: personInn() },
  ...{ bankBik: null, bankAccount: null, bankName: null, bankCorrAccount: null, bankAccountChangedAt: null },
  searchKeys: [],
});

/** A crowd of approved investors with money, written straight to the store. With `autoInvest`, it is on. */
export async function arrangeInvestors(
  platform: Platform,
  count: number,
  { balance = rubles(10_000), autoInvest }: { balance?: Kopecks; autoInvest?: Partial<Strategy> } = {},
) {
  const investors = Array.from({ length: count }, newId).map((id) => ({
    id,
    identifier: `${id}@lepta.test`,
  }));
  for (const chunk of inChunks(investors, 200)) {
    await platform.store.guarded((work) => {
      for (const { id, identifier } of chunk) {
        work.create('users', {
          ...newUser(id, identifier, work.now),
          role: 'investor',
          kycStatus: 'approved',
        });
        work.create('wallets', emptyWallet(id));
        post(work, { type: 'deposit', amount: balance, from: 'operator', to: availableOf(id) });
        work.create('profiles', profileOf(id));
        if (autoInvest)
          work.create('autoInvestSettings', settingsOf(id, { ...BUY_ANYTHING, ...autoInvest }, true));
      }
    });
  }
  return investors;
}
