import type { Instant } from '../calendar';

/** The current version of each legal text. */
export const LEGAL_VERSIONS = { rules: 1, risks: 1, personalData: 1 } as const;
export type LegalText = keyof typeof LEGAL_VERSIONS;

/** A client's acceptance of one version of one legal text. */
export interface Consent {
  id: string;
  userId: string;
  text: LegalText;
  version: number;
  acceptedAt: Instant;
}

export const consentId = (userId: string, text: LegalText): string =>
  `${userId}_${text}_${LEGAL_VERSIONS[text]}`;
