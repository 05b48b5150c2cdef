import { useClient } from '@lepta/client';
import { Banner, Button, Card, DividedList, ListRow, QueryContent, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog, Screen } from '@/components';
import { ClosingBlocksCard } from '@/features/profile/ClosingBlocksCard';
import { closingStrings } from '@/features/profile/strings';
import { useClosingReview } from '@/features/profile/useClosingReview';
import type { ScreenProps } from '@/navigation/routes';

export function CloseAccountScreen({ navigation }: ScreenProps<'CloseAccount'>): ReactNode {
  const t = useStrings(closingStrings);
  const { signOut } = useClient();
  const review = useClosingReview();
  const [asking, setAsking] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          variant="danger"
          title={t('close')}
          disabled={review.data?.length !== 0}
          onPress={() => setAsking(true)}
        />
      }
    >
      <QueryContent query={review}>
        {(blocks) =>
          blocks.length > 0 ? <ClosingBlocksCard blocks={blocks} /> : <Banner message={t('free')} />
        }
      </QueryContent>
      <Card title={t('after')} gap={4}>
        <DividedList>
          <ListRow
            icon="file-download-outline"
            title={t('ends.title')}
            caption={t('ends.hint')}
            onPress={() => navigation.navigate('Documents')}
          />
          <ListRow icon="archive-outline" title={t('kept.title')} caption={t('kept.hint')} />
          <ListRow icon="account-plus-outline" title={t('again.title')} caption={t('again.hint')} />
        </DividedList>
      </Card>
      <CommandDialog
        danger
        command="closeAccount"
        input={{}}
        visible={asking}
        title={t('ask')}
        message={t('askHint')}
        confirmTitle={t('confirm')}
        onDone={() => signOut('closed')}
        onFailed={review.refetch}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
