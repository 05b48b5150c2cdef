import { moscowDay, yearOf } from '@lepta/domain';
import { Card, ChoiceChips, DividedList, ListRow, Sheet, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useMe, useToday } from '@/hooks';
import { PeriodPaperRow } from './PeriodPaperRow';
import { SavePdfButton } from './SavePdfButton';
import { documentStrings } from './strings';

const PERIOD_PAPERS = { investor: ['account'], borrower: ['act', 'months'] } as const;

export function StatementsCard(): ReactNode {
  const t = useStrings(documentStrings);
  const { navigate } = useNavigation();
  const { role, kind, kycStatus, createdAt } = useMe();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const [open, setOpen] = useState(false);
  if (!role || kycStatus !== 'approved') return null;

  const years = Array.from(
    { length: thisYear - yearOf(moscowDay(createdAt)) + 1 },
    (_, back) => thisYear - back,
  );
  const yearly = { title: t(`statements.yearly.${role}`), hint: t(`statements.yearlyHint.${role}`) };

  return (
    <Card title={t('statements.title')} gap={4}>
      <DividedList>
        {PERIOD_PAPERS[role].map((name) => (
          <PeriodPaperRow key={name} name={name} />
        ))}
        <ListRow
          icon="percent-outline"
          title={yearly.title}
          caption={yearly.hint}
          onPress={() => setOpen(true)}
        />
        {kind === 'person' && (
          <ListRow
            icon="scale-balance"
            title={t('statements.tax.title')}
            caption={t('statements.tax.hint')}
            onPress={() => navigate('Tax')}
          />
        )}
      </DividedList>
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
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
