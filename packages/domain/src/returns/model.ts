import type { Day, Month } from '../calendar';
import type { Kopecks, Percent } from '../money';
import type { Summary } from '../portfolio/model';

export type AccountTotals = Omit<Summary, 'id'>;

/** The last 12 months are this one and the eleven before it, so every period opens at a month's end. */
export const RETURN_PERIODS = ['thisYear', 'last12Months', 'allTime'] as const;
export type ReturnPeriod = (typeof RETURN_PERIODS)[number];

/** A shorter history gives rubles, and no yearly rate. */
export const DAYS_FOR_A_RATE = 90;

export const GAIN_PARTS = ['interest', 'trading', 'lateCharges', 'losses', 'fees', 'tax'] as const;
export type GainPart = (typeof GAIN_PARTS)[number];

/** Idle cash costs no rubles, but lowers the rate. */
export const RETURN_PARTS = [...GAIN_PARTS, 'idleCash'] as const;
export type ReturnPart = (typeof RETURN_PARTS)[number];

/**
 * What each part added to the value, so losses, fees and tax are negative. Interest counts as it accrues, and a
 * discount or a premium on the day of the trade.
 */
export type Gains = Record<GainPart, Kopecks>;

export interface ActualReturn {
  /** The period's first day, or the day on which money first came if that is later. */
  from: Day;
  /** How long the account has had money in the period. */
  days: number;
  opening: Kopecks;
  /** Deposits less withdrawals within the period. */
  putIn: Kopecks;
  /** Today's: `opening + putIn + gain`. */
  value: Kopecks;
  gain: Kopecks;
  /** They add up to `gain`. */
  gains: Gains;
  /** Null with under `DAYS_FOR_A_RATE` days. */
  rate: Percent | null;
  /** The part of the money that was not lent, on average. */
  idleShare: Percent;
  /** Null without a rate or a forecast. */
  difference: ReturnDifference | null;
}

/** The forecast plus all the points is the actual rate, to the hundredth. */
export interface ReturnDifference {
  forecast: Percent;
  /** `interest` is how far the interest on the money that was lent ran above or below the forecast. */
  points: Record<ReturnPart, Percent>;
}

/** At a month's end, or today in the current month. */
export interface MonthValue {
  month: Month;
  value: Kopecks;
  /** All deposits less all withdrawals so far. It is below zero once more was taken out than put in. */
  putIn: Kopecks;
}

export interface PositionReturn {
  days: number;
  /** What it counts for today: principal and accrued interest, less `writtenDown`. */
  value: Kopecks;
  /** Half of the principal once it is over 30 days overdue, and all of it in default. */
  writtenDown: Kopecks;
  /** Its value and all that it has brought after tax, less its price. */
  gain: Kopecks;
  /** Null with under `DAYS_FOR_A_RATE` days. */
  rate: Percent | null;
}
