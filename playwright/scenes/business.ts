import type { LoanStatus } from '@lepta/domain';
import type { Demo, Scene } from '../support/scene';

const investor = { app: 'phone', as: 'investor' } as const;

/** Of the borrowers with a loan in this status, one that has supplied statements if any has. */
const borrowerWith =
  (status: LoanStatus) =>
  async ({ store }: Demo) => {
    const all = await store.list(store.collection('businesses'));
    const found = all.filter(({ loans }) => Object.values(loans).some((loan) => loan.status === status));
    const business = found.find(({ turnover }) => turnover) ?? found[0];
    if (!business) throw new Error(`The demo has no ${status} loan`);
    return `/borrowers/${business.id}`;
  };

const raising = borrowerWith('fundraising');

export const scenes: Scene[] = [
  { ...investor, name: 'business', path: raising, states: ['loading', 'error'] },
  { ...investor, name: 'business-overdue', path: borrowerWith('overdue') },
  { ...investor, name: 'business-default', path: borrowerWith('default') },
  { ...investor, name: 'business-missing', path: '/borrowers/missing' },
  { app: 'phone', as: 'fresh', name: 'business-unchecked', path: raising },
];
