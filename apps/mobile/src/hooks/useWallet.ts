import { useDocument, walletOf } from '@lepta/client';
import type { Wallet } from '@lepta/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMe } from './useMe';

/** Its data is null until the identity check is approved. */
export const useWallet = (): UseQueryResult<Wallet | null> => useDocument(walletOf(useMe().id));
