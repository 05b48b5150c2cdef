import type { LegalText, LegalWording } from '../model';
import { personalData } from './personalData';
import { risks } from './risks';
import { rules } from './rules';

/** Templates for the operator's counsel. A change of substance raises the text's number in `LEGAL_VERSIONS`. */
export const LEGAL_WORDING: Record<LegalText, LegalWording> = { rules, risks, personalData };
