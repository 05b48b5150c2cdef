import { businessById, useDocument } from '@lepta/client';
import { QueryContent, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { businessStrings } from '@/features/business/strings';
import type { ScreenProps } from '@/navigation/routes';

export function BorrowerScreen({ route }: ScreenProps<'Borrower'>): ReactNode {
  const t = useStrings(businessStrings);
  const query = useDocument(businessById(route.params.businessId));
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>{(business) => <Text>{business?.name}</Text>}</QueryContent>
    </Screen>
  );
}
