import type { Day, Instant } from '../calendar';
import type { AcceptedVersions } from '../papers/model';
import type { WithdrawalFailure } from '../wallet/withdrawalDetails';

export const ROLES = ['investor', 'borrower'] as const;
export type Role = (typeof ROLES)[number];
export const KYC_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];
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
  kind: 'person' | 'proprietor' | 'company';
  kycStatus: KycStatus;
  kycRejectReason: string | null;
  kycSubmittedAt: Instant | null;
  investorType: InvestorType;
  /** An approved investor's payment reference. */
  reference: string | null;
  acceptedVersions: AcceptedVersions;
  frozen: boolean;
  closedAt: Instant | null;
  /** A sign-in carries the epoch that it began in, so raising this signs the client out everywhere. */
  sessionEpoch: number;
  identifierChangedAt?: Instant;
  /** The phones and e-mails that changes of sign-in have replaced, oldest first. */
  formerContacts?: string[];
  /** A new sign-in that the client has allowed from the present one, and has yet to confirm. */
  nextIdentifier?: { identifier: string; expiresAt: Instant } | null;
  createdAt: Instant;
}

/** The client, or a company's representative. By uid. */
export interface PersonProfile {
  id: string;
  userId: string;
  fullName: string;
  birthDate: Day;
  inn: string;
  /** What a person who invests answered. Once they are approved, their wallet says what holds. */
  taxResident?: boolean;
  bankBik: string | null;
  bankAccount: string | null;
  bankName: string | null;
  bankCorrAccount: string | null;
  bankAccountChangedAt: Instant | null;
  /** Why a bank has refused this account since it was saved. */
  bankAccountRefused?: WithdrawalFailure | null;
  /** What staff find the client by. */
  searchKeys: string[];
}

/** By uid. Rules cannot hide a field, so a passport has a document of its own. */
export interface Passport {
  id: string;
  passport: string;
}

/** A company, or a sole proprietor's business. By its owner's uid. */
export interface Company {
  id: string;
  ownerUserId: string;
  name: string;
  inn: string;
  ogrn: string;
  /** When a proprietor consented to approved investors reading these details. */
  nameConsentAt?: Instant;
  /** The first account that borrowed under this INN, if it was an earlier one. */
  firstAccountId?: string;
}

/** The one approved account for an INN in a role. */
export interface InnRecord {
  id: string;
  userId: string;
}

export const innRecordId = (role: Role, inn: string): string => `${role}-${inn}`;

export const QUALIFICATION_GROUNDS = ['assets', 'income', 'trading', 'work', 'education'] as const;
type QualificationGround = (typeof QUALIFICATION_GROUNDS)[number];

/** An application for qualified status. By uid. */
export interface Qualification {
  id: string;
  applicantName: string;
  ground: QualificationGround;
  details: string;
  status: 'pending' | 'approved' | 'rejected';
  rejectReason: string | null;
  submittedAt: Instant;
}
