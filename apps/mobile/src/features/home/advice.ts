import {
  autoInvestObstacle,
  daysBetween,
  largerTicket,
  MIN_INVESTMENT,
  moneyToPlace,
  mustDeclare,
  portfolioValue,
  rubles,
  spendable,
  type AutoInvestSettings,
  type Buyer,
  type Day,
  type Kopecks,
  type KycStatus,
  type LimitForecast,
} from '@lepta/domain';

/** Less than either is small change, such as a day's repayments. */
const IDLE_FROM = { amount: rubles(1_000), shareOfHoldings: 0.05 };
const LIMIT_NEAR_DAYS = 30;

export type Step = Exclude<KycStatus, 'approved'> | 'deposit' | 'invest';

export interface IdleCash {
  amount: Kopecks;
  /** The wallet holds more, which the yearly limit or the investor's own settings keep there. */
  isPart: boolean;
  /** What auto-invest could do to place it. */
  switchOn: boolean;
  ticket: Kopecks | null;
  market: boolean;
}

/** Home gives one piece of advice at most. */
export type Advice =
  | { kind: 'step'; step: Step }
  | ({ kind: 'idle' } & IdleCash)
  | ({ kind: 'limit' } & LimitForecast)
  | { kind: 'otherPlatforms' }
  | null;

export interface Situation extends Buyer {
  kycStatus: KycStatus;
  frozen: boolean;
  hasInvested: boolean;
  /** Undefined until they are read. */
  settings: AutoInvestSettings | null | undefined;
  forecast?: LimitForecast | null;
  today: Day;
}

function idleCash(amount: Kopecks, { settings, today, ...buyer }: Situation): Advice {
  const holdings = portfolioValue(buyer.wallet) + buyer.wallet.reserved;
  if (amount < Math.max(IDLE_FROM.amount, IDLE_FROM.shareOfHoldings * holdings)) return null;
  // Auto-invest that cannot buy has a notice of its own.
  const buying = settings?.enabled && !autoInvestObstacle(settings, buyer, today) ? settings : null;
  return {
    kind: 'idle',
    amount,
    isPart: amount < spendable(buyer.wallet),
    switchOn: !settings?.enabled,
    ticket: buying && largerTicket(buying, buyer, today),
    market: buying !== null && !buying.market,
  };
}

function nearLimit({ forecast, today }: Situation): Advice {
  if (!forecast?.usedUpOn || daysBetween(today, forecast.usedUpOn) > LIMIT_NEAR_DAYS) return null;
  return forecast.idle < IDLE_FROM.amount ? null : { kind: 'limit', ...forecast };
}

/** Auto-invest buys with no sheet to ask in. */
const otherPlatforms = (situation: Situation): Advice =>
  situation.settings?.enabled && mustDeclare(situation, situation.today) ? { kind: 'otherPlatforms' } : null;

export function adviceFor(situation: Situation): Advice {
  const { kycStatus, frozen, hasInvested, wallet, settings, today } = situation;
  if (kycStatus !== 'approved') return { kind: 'step', step: kycStatus };
  const isLeaving = wallet.cashOutId || wallet.standing === 'repayments';
  if (frozen || wallet.debt || wallet.basketId || isLeaving) return null;
  if (!hasInvested && spendable(wallet) < MIN_INVESTMENT) return { kind: 'step', step: 'deposit' };
  if (settings === undefined) return null;

  const amount = moneyToPlace(situation, settings?.reserve ?? 0, today);
  if (hasInvested) return idleCash(amount, situation) ?? nearLimit(situation) ?? otherPlatforms(situation);
  return amount < MIN_INVESTMENT ? null : { kind: 'step', step: 'invest' };
}
