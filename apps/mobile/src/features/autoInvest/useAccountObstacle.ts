import { mustAcceptTexts } from '@lepta/domain';
import { useFailureText } from '@lepta/ui';
import { useMe } from '@/hooks';

/** Why auto-invest passes over the whole account, if it does. */
export function useAccountObstacle(): string | null {
  const failureText = useFailureText();
  const { frozen, acceptedVersions } = useMe();
  if (frozen) return failureText({ reason: 'account-frozen' });
  return mustAcceptTexts(acceptedVersions) ? failureText({ reason: 'legal-texts-changed' }) : null;
}
