import { addDays, startOfMoscowDay, type Day, type TaxPayerLine, type Transaction } from '@lepta/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Store } from '../core/store/store';
import type { Work } from '../core/store/work';
import { ownerOf } from '../transfers/owners';
import { byPayer } from './income';

type Payer = Pick<TaxPayerLine, 'borrowerId' | 'name' | 'inn'>;
type Lines = Map<string, TaxPayerLine[]>;

/** Adds up taxable credits by borrower. It reads each loan's borrower once, however many people it is asked about. */
export class IncomeReader {
  private readonly records: Work;
  private readonly payers: Record<string, Promise<Payer>> = {};

  constructor(private readonly store: Store) {
    this.records = store.scratch();
  }

  /** Period id → the income of one person's accounts, on the days from one to another. */
  ofAccounts(userIds: string[], from: Day, to: Day): Promise<Lines> {
    const credits = this.store
      .collection('transactions')
      .where('type', 'in', ['interest', 'lateCharge'])
      .where('createdAt', '>=', startOfMoscowDay(from))
      .where('createdAt', '<', startOfMoscowDay(addDays(to, 1)));
    const queries = userIds.map((id) => credits.where('userId', '==', id).orderBy('createdAt', 'desc'));
    return this.linesBy('taxPeriodId', queries);
  }

  /** User id → a period's income, for accounts whose ids follow one another. */
  inPeriod(periodId: string, userIds: string[]): Promise<Lines> {
    const sorted = userIds.toSorted();
    const credits = this.store
      .collection('transactions')
      .where('taxPeriodId', '==', periodId)
      .where('userId', '>=', sorted[0])
      .where('userId', '<=', sorted.at(-1));
    return this.linesBy('userId', [credits]);
  }

  private async linesBy(field: 'userId' | 'taxPeriodId', queries: Query<Transaction>[]): Promise<Lines> {
    const groups: Record<string, TaxPayerLine[]> = {};
    for (const query of queries)
      for (const { type, amount, tax, loanId, [field]: key } of await this.store.list(query)) {
        if (tax === undefined || !loanId || !key) continue;
        const interest = type === 'interest' ? amount : 0;
        const payer = await (this.payers[loanId] ??= this.payerOf(loanId));
        (groups[key] ??= []).push({ ...payer, interest, lateCharges: amount - interest, tax: 0 });
      }
    return new Map(Object.entries(groups).map(([key, lines]) => [key, byPayer(lines)]));
  }

  private async payerOf(loanId: string): Promise<Payer> {
    const { borrowerId } = await this.records.need('loans', loanId);
    const { name, inn } = await ownerOf(this.records, borrowerId);
    return { borrowerId, name, inn };
  }
}
