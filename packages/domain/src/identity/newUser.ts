import type { Instant } from '../calendar';
import { isEmail } from '../inputs/identifier';
import type { User } from './model';

/** A client just after the first sign-in. */
export const newUser = (id: string, identifier: string, now: Instant): User => ({
  id,
  identifier,
  role: null,
  phone: isEmail(identifier) ? null : identifier,
  email: isEmail(identifier) ? identifier : null,
  displayName: null,
  kind: 'person',
  kycStatus: 'none',
  kycRejectReason: null,
  kycSubmittedAt: null,
  investorType: 'unqualified',
  reference: null,
  acceptedVersions: {},
  frozen: false,
  closedAt: null,
  sessionEpoch: 0,
  createdAt: now,
});
