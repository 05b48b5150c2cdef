import { Refused, type Refusal } from '@lepta/domain';
import { useFormat, useLanguage } from '../i18n';
import { accountRefusals } from './account';
import { auditRefusals } from './audit';
import { authRefusals } from './auth';
import { bankRefusals } from './bank';
import { cashOutRefusals } from './cashOut';
import { collectionsRefusals } from './collections';
import { commonRefusals } from './common';
import { directoryRefusals } from './directory';
import { identityRefusals } from './identity';
import { investingRefusals } from './investing';
import { loansRefusals } from './loans';
import { marketRefusals } from './market';
import { papersRefusals } from './papers';
import { reportsRefusals } from './reports';
import { servicingRefusals } from './servicing';
import { staffRefusals } from './staff';
import { underwritingRefusals } from './underwriting';
import { walletRefusals } from './wallet';
import { networkFailures, type NetworkFailure } from './network';
import type { RefusalWording, Wording } from './wording';

export type Failure = Refusal | NetworkFailure;

const wordings: RefusalWording<Failure> = {
  ...networkFailures,
  ...commonRefusals,
  ...authRefusals,
  ...accountRefusals,
  ...auditRefusals,
  ...bankRefusals,
  ...reportsRefusals,
  ...cashOutRefusals,
  ...collectionsRefusals,
  ...directoryRefusals,
  ...identityRefusals,
  ...investingRefusals,
  ...loansRefusals,
  ...marketRefusals,
  ...papersRefusals,
  ...servicingRefusals,
  ...staffRefusals,
  ...underwritingRefusals,
  ...walletRefusals,
};

function reasonOf(cause: Failure | Error): Failure {
  if (cause instanceof Refused) return cause.refusal;
  return 'reason' in cause ? cause : { reason: 'unexpected' };
}

/** Words a refusal or a thrown error. */
export function useFailureText(): (cause: Failure | Error) => string {
  const language = useLanguage();
  const format = useFormat();
  return (cause) => {
    const failure = reasonOf(cause);
    // A newer server may give a reason that this build has no words for.
    const wording = (wordings[failure.reason] ?? wordings.unexpected) as Wording<Failure>;
    return (typeof wording === 'function' ? wording(failure, format) : wording)[language];
  };
}
