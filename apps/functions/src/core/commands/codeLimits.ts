import type { CommandName } from '@lepta/domain';
import { derivedId } from '../store/ids';
import type { Work } from '../store/work';
import { networkOf } from './network';
import { perDay, perHour, type Ceiling } from './rateLimit';

export interface CodeLimit extends Ceiling {
  /** A code stops counting once it is used. */
  unusedOnly?: boolean;
}

const PLATFORM_CODES_AN_HOUR = 5000;
/** The platform's ceiling is split among so many counters, so that none is written too often. */
const PLATFORM_COUNTERS = 20;

const WITHDRAWING: readonly CommandName[] = [
  'withdraw',
  'startCashOut',
  'saveBankAccount',
  'placeStandingWithdrawal',
];
const CHANGING_SIGN_IN: readonly CommandName[] = ['allowNewIdentifier', 'confirmNewIdentifier'];

const unused = (ceiling: Ceiling): CodeLimit => ({ ...ceiling, unusedOnly: true });

function platformShare(work: Work, identifier: string): Ceiling {
  const counter = parseInt(derivedId(identifier).slice(0, 8), 16) % PLATFORM_COUNTERS;
  return perHour(work, 'platform-codes', String(counter), PLATFORM_CODES_AN_HOUR / PLATFORM_COUNTERS);
}

/** For a code to a phone or e-mail that the caller has not shown to be theirs. No other code counts here. */
export const strangerLimits = (work: Work, identifier: string, address: string): CodeLimit[] => [
  unused(perDay(work, 'sign-in-codes', identifier, 10)),
  perDay(work, 'all-sign-in-codes', identifier, 50),
  // Mobile networks put many people behind one address.
  unused(perHour(work, 'sign-in-address', networkOf(address), 100)),
  perHour(work, 'all-sign-in-address', networkOf(address), 500),
  platformShare(work, identifier),
];

export const knownDeviceLimits = (work: Work, identifier: string, deviceId: string): CodeLimit[] => [
  unused(perDay(work, 'device-codes', deviceId, 10)),
  perDay(work, 'all-device-codes', identifier, 50),
];

/** They are the client's alone, and nothing else that the client does can use up those for withdrawing. */
export function moneyCodeLimits(work: Work, userId: string, command: CommandName): CodeLimit[] {
  const daily = (name: string, max: number): Ceiling => perDay(work, name, userId, max);
  if (WITHDRAWING.includes(command))
    return [unused(daily('withdrawal-codes', 20)), daily('all-withdrawal-codes', 50)];
  // These need no identity check.
  if (CHANGING_SIGN_IN.includes(command)) return [daily('new-sign-in-codes', 20)];
  return [
    unused(daily('money-codes', 20)),
    perHour(work, 'all-money-codes', userId, 120),
    daily('all-money-codes', 500),
  ];
}
