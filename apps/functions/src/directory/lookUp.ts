import { refuse, type BankDetails, type NamedAccount } from '@lepta/domain';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';

/** What was typed of a bank counts only if the directory does not list it. */
export async function completeDetails(reader: Reader, named: NamedAccount): Promise<BankDetails> {
  const { bankName, corrAccount } = (await reader.get('banks', named.bik)) ?? named;
  if (!bankName || !corrAccount) refuse({ reason: 'bank-not-listed' });
  return { bik: named.bik, account: named.account, bankName, corrAccount };
}

export const isBankClosed = async (reader: Reader, bik: string): Promise<boolean> =>
  (await reader.get('banks', bik))?.closed ?? false;

export async function refuseClosedBank(reader: Reader, bik: string): Promise<void> {
  if (await isBankClosed(reader, bik)) refuse({ reason: 'bank-closed' });
}

/** By BIK, for those of these banks that are listed. */
export async function citiesOf(
  work: Work,
  biks: readonly string[],
): Promise<Partial<Record<string, string>>> {
  await work.load(biks.map((bik) => ['banks', bik]));
  return Object.fromEntries(biks.map((bik) => [bik, work.peek('banks', bik)?.city]));
}
