import { useConnection } from '@lepta/client';
import { MAX_EXPORTED_ROWS, type HistoryFilter } from '@lepta/domain';
import {
  Banner,
  FailureBanner,
  IconButton,
  ProgressBar,
  Spinner,
  Text,
  useFormat,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen } from '@/components';
import { DayReceiptsSheet } from '@/features/history/DayReceiptsSheet';
import { HistoryFilters } from '@/features/history/HistoryFilters';
import { HistoryRow } from '@/features/history/HistoryRow';
import { historyStrings } from '@/features/history/strings';
import { useHistory } from '@/features/history/useHistory';
import { useHistoryExport } from '@/features/history/useHistoryExport';
import { UnsettledTaxNote } from '@/features/wallet/UnsettledTaxNote';
import { WithdrawalSheet } from '@/features/wallet/WithdrawalSheet';
import type { ScreenProps } from '@/navigation/routes';

const EVERYTHING: HistoryFilter = { kind: 'all', period: null };

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const t = useStrings(historyStrings);
  const { longDay } = useFormat();
  const online = useConnection() === 'online';
  const [filter, setFilter] = useState(EVERYTHING);
  const [openedId, open] = useState<string | null>(null);
  const history = useHistory(filter);
  const opened = history.data?.find(({ id }) => id === openedId);
  const exporting = useHistoryExport();
  const isWhole = filter.kind === 'all' && !filter.period;
  const nothing = isWhole ? 'empty' : 'noMatch';

  function changeFilter(changed: HistoryFilter): void {
    if (!exporting.isPending) exporting.reset();
    setFilter(changed);
  }

  return (
    <>
      <ListScreen
        divided
        title={t('title')}
        actions={
          exporting.isPending ? (
            <Spinner />
          ) : (
            <IconButton
              icon="export-variant"
              label={t('export.action')}
              disabled={!online || !history.data?.length}
              onPress={() => exporting.mutate(filter)}
            />
          )
        }
        header={
          <>
            <HistoryFilters filter={filter} onChange={changeFilter} />
            {isWhole && <UnsettledTaxNote />}
            {exporting.progress && (
              <Banner icon="export-variant" message={t('export.preparing')}>
                <ProgressBar
                  label={t('export.action')}
                  value={exporting.progress.done}
                  max={exporting.progress.total}
                />
              </Banner>
            )}
            <FailureBanner error={exporting.error} />
            {exporting.data === 'too-many' && (
              <Banner tone="warning" message={t('export.tooMany', { limit: MAX_EXPORTED_ROWS })} />
            )}
          </>
        }
        list={history}
        renderItem={(entry, index) => (
          <>
            {entry.day !== history.data?.[index - 1]?.day && (
              <Text
                role="heading"
                aria-level={2}
                variant="caption"
                weight="semibold"
                color="faint"
                style={styles.day}
              >
                {longDay(entry.day)}
              </Text>
            )}
            <HistoryRow entry={entry} onOpen={open} />
          </>
        )}
        empty={{
          icon: 'history',
          title: t(`${nothing}.title`),
          hint: t(`${nothing}.hint`),
          action: {
            title: t(`${nothing}.action`),
            onPress: () => (nothing === 'empty' ? navigation.navigate('Deposit') : changeFilter(EVERYTHING)),
          },
        }}
      />
      {opened?.type === 'receipts' && <DayReceiptsSheet {...opened} onClose={() => open(null)} />}
      {opened?.type === 'withdrawal' && <WithdrawalSheet row={opened} onClose={() => open(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: 12 } });
