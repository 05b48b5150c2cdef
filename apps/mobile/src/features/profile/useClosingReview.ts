import { notificationsOf, useCommandQuery, useList } from '@lepta/client';
import type { ClosingBlock } from '@lepta/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe, useWallet } from '@/hooks';

/** What keeps the account open. Whatever ends without a change to the wallet brings a notification. */
export function useClosingReview(): UseQueryResult<ClosingBlock[]> {
  const navigation = useNavigation();
  const { id, frozen } = useMe();
  const wallet = useWallet().data;
  const lastNews = useList({ ...notificationsOf(id), limit: 1 }).data?.[0]?.id;
  const review = useCommandQuery('reviewClosing', {}, [frozen, wallet, lastNews]);
  const { refetch } = review;
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
  return review;
}
