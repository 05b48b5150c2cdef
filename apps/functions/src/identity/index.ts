import type { identityCommands } from '@lepta/domain';
import type { Subject } from '../core/subject';
import { freezeClient, unfreezeClient } from './clients';
import { approveKyc, rejectKyc } from './decideKyc';
import { allowNewIdentifier, changeIdentifier, confirmNewIdentifier } from './newSignIn';
import { applyForQualification, approveQualification, rejectQualification } from './qualification';
import { declareTaxResidency, setTaxResidency } from './residency';
import { chooseRole } from './role';
import { submitKyc } from './submitKyc';

export const identity = (): Subject<typeof identityCommands> => ({
  handlers: {
    chooseRole,
    submitKyc,
    approveKyc,
    rejectKyc,
    applyForQualification,
    approveQualification,
    rejectQualification,
    declareTaxResidency,
    setTaxResidency,
    freezeClient,
    unfreezeClient,
    changeIdentifier,
    allowNewIdentifier,
    confirmNewIdentifier,
  },
  jobs: {},
});
