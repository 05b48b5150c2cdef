import type { Kopecks, NewTerm } from '@lepta/domain';
import { offerRestructuring, prepay, readLoanState } from '../driver/servicing';
import { borrowerOf, loanIdOf, pause, type Cast } from './cast';

export const prepayPart = (cast: Cast, name: string, amount: Kopecks): Promise<unknown> =>
  prepay(
    cast.platform,
    { staff: cast.treasurer, borrower: borrowerOf(cast, name) },
    { loanId: loanIdOf(cast, name), amount, reduce: 'payment' },
  );

export const askForNewTerm = (cast: Cast, name: string, term: NewTerm): Promise<unknown> =>
  cast.platform.call(borrowerOf(cast, name), 'askRestructuring', {
    ...term,
    loanId: loanIdOf(cast, name),
    reason: 'Крупный заказчик задерживает оплату',
  });

export const offerNewTerm = (cast: Cast, name: string, term: NewTerm): Promise<void> =>
  offerRestructuring(
    cast.platform,
    { staff: cast.credit, colleague: cast.admin },
    { ...term, loanId: loanIdOf(cast, name) },
  );

export async function restructure(cast: Cast, name: string, term: NewTerm): Promise<void> {
  await offerNewTerm(cast, name, term);
  pause(cast, 20);
  await cast.platform.confirm(borrowerOf(cast, name), 'acceptRestructuring', {
    loanId: loanIdOf(cast, name),
  });
}

export async function proposeWaiver(cast: Cast, name: string): Promise<void> {
  const loanId = loanIdOf(cast, name);
  const { lateCharge: amount } = await readLoanState(cast.platform, loanId);
  await cast.platform.call(cast.credit, 'waiveLateCharge', {
    loanId,
    amount,
    reason: 'Заёмщик обещает погасить просрочку на этой неделе',
  });
}
