import { businessById, useCommand, useDocument } from '@lepta/client';
import { MAX_BLOCKED_BORROWERS, shortCompanyName } from '@lepta/domain';
import { FailureBanner, IconButton, ListRow, Row, Stack, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListScreen, ONE_PAGE } from '@/components';
import { exposureStrings } from '@/features/portfolio/exposureStrings';
import { useBuyer } from '@/hooks';

function BlockedRow({ businessId, onUnblock }: { businessId: string; onUnblock: () => void }): ReactNode {
  const t = useStrings(exposureStrings);
  const { navigate } = useNavigation();
  const business = useDocument(businessById(businessId)).data;
  const name = business ? shortCompanyName(business.name) : t('borrower');
  return (
    <Row>
      <Stack flex>
        <ListRow title={name} trailing={false} onPress={() => navigate('Borrower', { businessId })} />
      </Stack>
      <IconButton icon="close" label={t('blocked.remove', { name })} onPress={onUnblock} />
    </Row>
  );
}

export function BlockedBorrowersScreen(): ReactNode {
  const t = useStrings(exposureStrings);
  const unblock = useCommand('unblockBorrower');
  const buyer = useBuyer();
  const blocked = buyer.data && (buyer.data.wallet.blockedBusinessIds ?? []).map((id) => ({ id })).reverse();
  return (
    <ListScreen
      divided
      title={t('blocked.title')}
      header={
        !!blocked?.length && (
          <>
            <Text color="secondary">{t('blocked.hint', { maximum: MAX_BLOCKED_BORROWERS })}</Text>
            <FailureBanner error={unblock.error} />
          </>
        )
      }
      list={{ ...buyer, ...ONE_PAGE, data: blocked }}
      renderItem={({ id }) => (
        <BlockedRow businessId={id} onUnblock={() => unblock.mutate({ businessId: id })} />
      )}
      empty={{ icon: 'cancel', title: t('blocked.emptyTitle'), hint: t('blocked.emptyHint') }}
    />
  );
}
