import type { Day, Instant } from '../calendar';

export type Role = 'investor' | 'borrower';
export type KycStatus = 'none' | 'pending' | 'approved' | 'rejected';
export type InvestorType = 'unqualified' | 'qualified';

/** A client. The phone keeps a copy, so it holds no passport, INN or account number. */
export interface User {
  id: string;
  /** The phone or e-mail that codes go to. */
  identifier: string;
  role: Role | null;
  phone: string | null;
  email: string | null;
  /** The person's or the company's name, from the identity check. */
  displayName: string | null;
  kind: 'person' | 'company';
  kycStatus: KycStatus;
  kycRejectReason: string | null;
  kycSubmittedAt: Instant | null;
  investorType: InvestorType;
  /** An approved investor's payment reference. */
  reference: string | null;
  frozen: boolean;
  closedAt: Instant | null;
  /** A sign-in carries the epoch that it began in, so raising this signs the client out everywhere. */
  sessionEpoch: number;
  createdAt: Instant;
}

/** The client, or a company's representative. By uid. */
export interface PersonProfile {
  id: string;
  userId: string;
  fullName: string;
  birthDate: Day;
  inn: string;
  bankBik: string | null;
  bankAccount: string | null;
  bankName: string | null;
  bankCorrAccount: string | null;
  bankAccountChangedAt: Instant | null;
}

/** By uid. Rules cannot hide a field, so a passport has a document of its own. */
export interface Passport {
  id: string;
  passport: string;
}

/** By its owner's uid. */
export interface Company {
  id: string;
  ownerUserId: string;
  name: string;
  inn: string;
  ogrn: string;
}

/** The one approved account for an INN in a role. */
export interface InnClaim {
  id: string;
  userId: string;
}

export const innClaimId = (role: Role, inn: string): string => `${role}-${inn}`;

/** An application for qualified status. By uid. */
export interface Qualification {
  id: string;
  status: 'pending' | 'approved' | 'rejected';
  submittedAt: Instant;
}
