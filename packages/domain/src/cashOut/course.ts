import { addDays, daysBetween, moscowDay, type Day } from '../calendar';
import { rubles, sum, type Kopecks, type Percent } from '../money';
import type { CashOut } from './model';

export const CASH_OUT = {
  /** The price of the first day, and so the highest floor. */
  startPercent: 100,
  suggestedFloor: 95,
  /** The price falls a point a day, or faster if it would take longer than this to reach the floor. */
  maxDaysToFloor: 10,
  /** It ends after so many days, whatever is unsold. */
  days: 30,
  maxPositions: 5000,
  plansAnHour: 60,
  /** The least that is sent once a day, and the least that is sent at any time. The last transfer can be smaller. */
  dailyTransfer: rubles(1000),
  promptTransfer: rubles(10_000),
} as const;

export const daysToFloor = (floorPercent: Percent): number =>
  Math.min(CASH_OUT.maxDaysToFloor, Math.ceil(CASH_OUT.startPercent - floorPercent));

/** It follows from the date alone, so a step that is missed or repeated changes nothing. */
export function cashOutPrice(
  { floorPercent, createdAt }: Pick<CashOut, 'floorPercent' | 'createdAt'>,
  day: Day,
): Percent {
  const { startPercent, maxDaysToFloor } = CASH_OUT;
  const step = Math.max(1, (startPercent - floorPercent) / maxDaysToFloor);
  const days = daysBetween(moscowDay(createdAt), day);
  return days >= daysToFloor(floorPercent) ? floorPercent : startPercent - Math.floor(step * days);
}

export const cashOutLastDay = ({ createdAt }: Pick<CashOut, 'createdAt'>): Day =>
  addDays(moscowDay(createdAt), CASH_OUT.days);

/** All that has left for the bank since it began, and has not come back. */
export const cashedOut = ({ transfers, withdrawnOtherwise }: CashOut): Kopecks =>
  withdrawnOtherwise + sum(transfers.map(({ amount, returned }) => (returned ? 0 : amount)));

/** `listed` is counted at a review, so this takes off what has been sold since. */
export const principalOnSale = ({ listed, sold, review }: CashOut): Kopecks =>
  Math.max(0, listed.amount - (sold.principal - (review?.sold ?? 0)));
