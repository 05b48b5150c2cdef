import { checkInvestment, isPublished, isRaising, refuse, reservationId, yearOf } from '@lepta/domain';
import { borrowerName } from '../core/borrowerName';
import type { Handler } from '../core/commands/handlers';
import { codeFor } from '../core/messaging/codeMessages';
import { investmentKeys } from './allocation';
import { prospectOf } from './prospects';
import { cancelHeld, reserve } from './reservations';

export const invest: Handler<'invest'>['decide'] = async (work, { loanId, amount }, user) => {
  const { id: investorId, investorType } = user;
  await work.load(investmentKeys(loanId, investorId));
  const loan = await work.get('loans', loanId);
  if (!loan || !isPublished(loan)) refuse({ reason: 'loan-not-open' });
  const prospect = await prospectOf(work, loan, user);
  const wallet = await work.need('wallets', investorId);
  const refusal = checkInvestment({ investorType, wallet }, prospect, amount, work.now);
  if (refusal) refuse(refusal);

  const { rate, termMonths } = loan;
  const companyName = await borrowerName(work, loan);
  return {
    quote: { amount, companyName, rate, termMonths },
    purpose: codeFor.investment({ amount, companyName }),
    apply: () => reserve(work, prospect, { investorId, amount, source: 'primary' }),
  };
};

export const cancelReservation: Handler<'cancelReservation'>['decide'] = async (work, { loanId }, user) => {
  const loan = await work.get('loans', loanId);
  if (!loan || !isRaising(loan, work.now)) refuse({ reason: 'loan-not-open' });
  const reservation = await work.get('reservations', reservationId(loanId, user.id));
  if (reservation?.status !== 'held') refuse({ reason: 'no-reservation' });

  const { amount, companyName } = reservation;
  return {
    quote: { amount, companyName },
    purpose: codeFor.cancellation({ amount, companyName }),
    apply() {
      cancelHeld(work, reservation);
      return { refunded: amount };
    },
  };
};

export const declareOtherInvestments: Handler<'declareOtherInvestments'> = ({ store }, { amount }, { id }) =>
  store.guarded(async (work) => {
    const { declaredByYear } = await work.need('wallets', id);
    work.update('wallets', id, { declaredByYear: { ...declaredByYear, [yearOf(work.today)]: amount } });
    return null;
  });
