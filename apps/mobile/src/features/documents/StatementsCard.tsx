import { moscowDay, yearOf } from '@lepta/domain';
import {
  Card,
  ChoiceChips,
  DividedList,
  FailureBanner,
  ListRow,
  Sheet,
  Spinner,
  useStrings,
} from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { PeriodSheet } from '@/features/history/PeriodSheet';
import { useMe, useToday } from '@/hooks';
import { SavePdfButton } from './SavePdfButton';
import { documentStrings } from './strings';
import { usePaper } from './usePaper';

export function StatementsCard(): ReactNode {
  const t = useStrings(documentStrings);
  const { role, kycStatus, createdAt } = useMe();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const [open, setOpen] = useState<'statement' | 'year' | null>(null);
  const statement = usePaper();
  if (!role || kycStatus !== 'approved') return null;

  const close = (): void => setOpen(null);
  const years = Array.from(
    { length: thisYear - yearOf(moscowDay(createdAt)) + 1 },
    (_, back) => thisYear - back,
  );
  const yearly = { title: t(`statements.yearly.${role}`), hint: t(`statements.yearlyHint.${role}`) };

  return (
    <Card title={t('statements.title')} gap={4}>
      <DividedList>
        <ListRow
          icon="format-list-bulleted"
          title={t('statements.account')}
          caption={t('statements.accountHint')}
          trailing={statement.isPending ? <Spinner /> : undefined}
          onPress={() => setOpen('statement')}
        />
        <ListRow
          icon="percent-outline"
          title={yearly.title}
          caption={yearly.hint}
          onPress={() => setOpen('year')}
        />
      </DividedList>
      <FailureBanner error={statement.error} />
      {open === 'statement' && (
        <PeriodSheet
          title={t('statements.account')}
          onClose={close}
          onPick={(period) => {
            close();
            statement.mutate({ kind: 'statement', ...period });
          }}
        />
      )}
      <Sheet
        visible={open === 'year'}
        onClose={close}
        title={yearly.title}
        subtitle={yearly.hint}
        footer={<SavePdfButton variant="filled" paper={{ kind: 'year', year }} />}
      >
        <ChoiceChips
          label={t('statements.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={setYear}
        />
      </Sheet>
    </Card>
  );
}
