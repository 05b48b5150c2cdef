import * as z from 'zod';
import { answers, direct, documentId, once } from '../commands/define';
import { causeInput, identifierInput, problem, textInput } from '../inputs';
import { kycInput } from './kyc';
import { QUALIFICATION_GROUNDS, ROLES } from './model';

export type IdentityRefusal =
  | { reason: 'role-already-chosen' }
  | { reason: 'identity-already-sent' }
  | { reason: 'already-decided' }
  | { reason: 'inn-taken'; userId: string }
  | { reason: 'already-qualified' }
  | { reason: 'qualification-pending' }
  | { reason: 'identifier-taken' }
  | { reason: 'client-closed' };

const client = z.object({ userId: documentId });
const clientAndCause = client.extend({ cause: causeInput });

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

  freezeClient: once(['compliance'], clientAndCause),
  unfreezeClient: once(['compliance'], clientAndCause),
  changeIdentifier: once(['compliance'], clientAndCause.extend({ identifier: identifierInput })),
};
