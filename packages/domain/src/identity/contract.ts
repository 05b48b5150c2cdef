import * as z from 'zod';
import type { Instant } from '../calendar';
import { answers, confirmed, direct, documentId, once, seconded } from '../commands/define';
import { causeInput, identifierInput, problem, textInput } from '../inputs';
import type { Kopecks } from '../money';
import { kycInput } from './kyc';
import { QUALIFICATION_GROUNDS, ROLES } from './model';

export type IdentityRefusal =
  | { reason: 'role-already-chosen' }
  | { reason: 'identity-already-sent' }
  | { reason: 'too-many-identity-checks'; retryAt: Instant }
  | { reason: 'already-decided' }
  | { reason: 'inn-taken'; userId: string }
  | { reason: 'names-proprietor' }
  | { reason: 'already-qualified' }
  | { reason: 'qualification-pending' }
  | { reason: 'residency-fixed' }
  | { reason: 'identifier-taken' }
  | { reason: 'identifier-not-allowed' }
  | { reason: 'money-held'; until: Instant }
  | { reason: 'payee-held'; payee: string; until: Instant }
  | { reason: 'client-closed' };

const client = z.object({ userId: documentId });
const clientAndCause = client.extend({ cause: causeInput });
const residency = z.object({ taxResident: z.boolean() });
const newIdentifier = z.object({ identifier: identifierInput });

export const identityCommands = {
  chooseRole: direct('client', z.object({ role: z.enum(ROLES) })),
  submitKyc: once('client', kycInput),
  approveKyc: once(['compliance'], client),
  rejectKyc: once(['compliance'], clientAndCause),

  applyForQualification: once(
    'investor',
    z.object({ ground: z.enum(QUALIFICATION_GROUNDS, problem('required')), details: textInput(1000) }),
    answers(),
    { needs: 'good-standing' },
  ),
  approveQualification: once(['compliance'], client),
  rejectQualification: once(['compliance'], clientAndCause),

  /** Both are about the whole of this calendar year. */
  declareTaxResidency: once('investor', residency, answers(), { needs: 'good-standing' }),
  /** It needs a second member only if it returns tax of closed periods. */
  setTaxResidency: seconded(
    ['compliance'],
    clientAndCause.extend(residency.shape),
    answers<null, { yearsTax: Kopecks; refund: Kopecks }>(),
  ),

  freezeClient: once(['compliance'], clientAndCause),
  unfreezeClient: once(['compliance'], clientAndCause),
  changeIdentifier: seconded(
    ['compliance'],
    clientAndCause.extend(newIdentifier.shape),
    answers<null, { identifier: string }>(),
  ),

  /** A client's own change of sign-in, which needs no identity check. This code goes to the present contact. */
  allowNewIdentifier: confirmed('client', newIdentifier, answers<null, { from: string; to: string }>(), {
    needs: undefined,
  }),
  /** Its second step. This code goes to the new contact. */
  confirmNewIdentifier: confirmed(
    'client',
    newIdentifier,
    answers<{ heldUntil: Instant }, { from: string; to: string }>(),
    { needs: undefined },
  ),
};
