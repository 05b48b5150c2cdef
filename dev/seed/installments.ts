import {
  addDays,
  addMonths,
  BUILT_IN_CALENDAR,
  DEFAULT_AFTER_DAYS,
  MINUTE,
  OVERDUE_AFTER_DAYS,
  payByDay,
  startOfMoscowDay,
  type Day,
} from '@lepta/domain';
import { Dice } from '../driver/dice';
import { payDue, payLateCharge, payOff } from '../driver/servicing';
import type { Issued } from './businesses';
import { loanIdOf, type Episode } from './cast';
import { issueDay } from './fundraising';
import { officeTime, workingDayBy, workingDayFrom, workingDaysBefore } from './workingDays';

/** To keep the seeding short, loans are serviced only on the nights when that changes something. */
const night = (day: Day): Episode => ({
  at: startOfMoscowDay(day) + MINUTE,
  play: ({ platform }) => platform.sweep('serviceLoans'),
});

/** Always before today, so that the loan can be traded at whatever hour the demo starts. */
function payDay({ habit }: Issued, dueDate: Day, today: Day, dice: Dice): Day {
  if (habit === 'early') return workingDaysBefore(dueDate, dice.between(1, 4));
  const lateDay = workingDayFrom(addDays(dueDate, dice.between(0, 3)));
  if (habit === 'late' && lateDay < today) return lateDay;
  return dueDate < today ? workingDayBy(dueDate) : workingDaysBefore(today, 1);
}

/** What a borrower has paid, or failed to pay, up to today. */
export function installments(business: Issued, today: Day): Episode[] {
  const { name, loan, pays = loan.termMonths } = business;
  const dice = new Dice(`${name} pays`);
  const issuedAt = issueDay(business, today);
  const payments: Episode[] = [];
  const nights: Day[] = [];

  for (let number = 1; number <= pays; number++) {
    const dueDate = addMonths(issuedAt, number);
    if (dueDate > today) break;
    const paidOn = payDay(business, dueDate, today, dice);
    const overdueOn = addDays(payByDay(dueDate, BUILT_IN_CALENDAR), OVERDUE_AFTER_DAYS);
    // The last installment, sent early, would be more than the debt.
    const endsEarly = number === loan.termMonths && paidOn < dueDate;
    payments.push({
      at: officeTime(paidOn, dice),
      async play(cast) {
        const { platform, treasurer } = cast;
        const loanId = loanIdOf(cast, name);
        if (endsEarly) await payOff(platform, treasurer, loanId);
        else await payDue(platform, treasurer, loanId, dueDate);
        if (paidOn > dueDate) await payLateCharge(platform, treasurer, loanId);
      },
    });
    if (paidOn < dueDate) nights.push(dueDate);
    if (paidOn >= overdueOn) nights.push(overdueOn);
  }

  if (pays < loan.termMonths) {
    const missed = payByDay(addMonths(issuedAt, pays + 1), BUILT_IN_CALENDAR);
    nights.push(addDays(missed, OVERDUE_AFTER_DAYS), addDays(missed, DEFAULT_AFTER_DAYS));
  }
  // Today's servicing is left to the sweep that ends the seeding.
  return [...payments, ...nights.filter((day) => day < today).map(night)];
}
