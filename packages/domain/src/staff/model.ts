import type { BankDetails } from '../bank/model';
import { HOUR, type Instant } from '../calendar';
import type { Percent } from '../money';

export const STAFF_ROLES = ['admin', 'compliance', 'credit', 'treasury'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** By uid. Staff have no `users` document and no wallet. */
export interface StaffMember {
  id: string;
  identifier: string;
  name: string;
  /** Empty once access is revoked. */
  roles: StaffRole[];
  /** Raised whenever a role is taken away, which ends the sign-ins that began before. Zero if absent. */
  sessionEpoch?: number;
  createdAt: Instant;
}

/** firestore.rules has the same figure. */
const STAFF_SESSION = 12 * HOUR;

export const isSessionOver = (member: StaffMember, session: { epoch: number; sessionAge: number }): boolean =>
  session.epoch < (member.sessionEpoch ?? 0) || session.sessionAge >= STAFF_SESSION;

export const holdsRole = (held: readonly StaffRole[], wanted: readonly StaffRole[]): boolean =>
  held.some((role) => role === 'admin' || wanted.includes(role));

export const MAX_FEE_PERCENT: Percent = 20;
export const MAX_LATE_CHARGE_RATE: Percent = 1;

export interface Tariff {
  originationFeePercent: Percent;
  sellerFeePercent: Percent;
  /** Percent a day. Zero is no late charge at all. */
  lateChargeRate: Percent;
}

/** `settings/operator`: public, and edited by staff. */
export interface Operator {
  id: string;
  legalName: string;
  inn: string;
  kpp: string;
  ogrn: string;
  registerEntry: string | null;
  supportEmail: string;
  /** The account that holds clients' money. */
  bank: BankDetails | null;
  /** Those that held it before. Their statements still import. */
  formerBanks?: BankDetails[];
  tariff: Tariff;
}

/** Every account that has held clients' money, today's first. */
export const banksOf = (operator: Operator | null): BankDetails[] =>
  operator?.bank ? [operator.bank, ...(operator.formerBanks ?? [])] : [];

export const tariffOf = (operator: Operator | null): Tariff =>
  operator?.tariff ?? { originationFeePercent: 0, sellerFeePercent: 0, lateChargeRate: 0.1 };

/** A staff action that waits for a second member of staff. */
export interface Approval {
  id: string;
  status: 'pending' | 'approved' | 'declined';
  proposedBy: string;
  proposedByName: string;
  decidedBy: string | null;
  createdAt: Instant;
}
