import {
  availableOf,
  isWithholdingOn,
  TAX_SETTINGS_ID,
  taxOf,
  yearOf,
  type Day,
  type Kopecks,
  type Position,
} from '@lepta/domain';
import { postUnlessZero } from '../core/ledger/post';
import type { Reader } from '../core/store/store';
import type { Work } from '../core/store/work';

export const withholdsOn = async (reader: Reader, date: Day): Promise<boolean> =>
  isWithholdingOn(await reader.get('taxSettings', TAX_SETTINGS_ID), date);

/** Sets a credit's tax aside and counts it in the holder's year, without reading their wallet. */
export function withhold(
  work: Work,
  { id: positionId, investorId, loanId, companyName }: Position,
  { rowId, base, tax }: { rowId: string; base: Kopecks; tax: Kopecks },
): void {
  postUnlessZero(work, {
    id: rowId,
    type: 'tax',
    amount: tax,
    from: availableOf(investorId),
    to: taxOf(investorId),
    fromCredit: true,
    loanId,
    positionId,
    companyName,
  });
  work.add('wallets', investorId, { taxYears: { [yearOf(work.today)]: { base, withheld: tax } } });
}
