import type { Instant } from '../calendar';
import type { Language } from '../commands/define';

/** The current version of each legal text. */
export const LEGAL_VERSIONS = { rules: 4, risks: 1, personalData: 2 } as const;
export type LegalText = keyof typeof LEGAL_VERSIONS;

/** The oldest version of each under which a client may still make contracts. */
const OLDEST_IN_FORCE: Record<LegalText, number> = { rules: 1, risks: 1, personalData: 1 };

export const LEGAL_TEXTS = Object.keys(LEGAL_VERSIONS) as LegalText[];

export type Clause = [heading: string, text: string];
export type LegalWording = Record<Language, { title: string; clauses: Clause[] }>;

/** The latest version of each text that a client has accepted. The identity check records the first. */
export type AcceptedVersions = Partial<Record<LegalText, number>>;

/** The texts that have changed since the client accepted them. */
export const outdatedTexts = (accepted: AcceptedVersions = {}): LegalText[] =>
  LEGAL_TEXTS.filter((text) => (accepted[text] ?? Infinity) < LEGAL_VERSIONS[text]);

/** Whether the client must accept a changed text before making another contract. */
export const mustAcceptTexts = (accepted: AcceptedVersions = {}): boolean =>
  LEGAL_TEXTS.some((text) => (accepted[text] ?? Infinity) < OLDEST_IN_FORCE[text]);

/** A client's acceptance of one version of one legal text. */
export interface Consent {
  id: string;
  userId: string;
  text: LegalText;
  version: number;
  acceptedAt: Instant;
}

export const consentId = (userId: string, text: LegalText, version: number = LEGAL_VERSIONS[text]): string =>
  `${userId}_${text}_${version}`;
