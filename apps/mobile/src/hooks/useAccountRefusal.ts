import { profileOf, useDocument } from '@lepta/client';
import type { WithdrawalFailure } from '@lepta/domain';
import { useMe } from './useMe';

/** Why a bank has refused the saved account, if one has. */
export const useAccountRefusal = (): WithdrawalFailure | null =>
  useDocument(profileOf(useMe().id)).data?.bankAccountRefused ?? null;
