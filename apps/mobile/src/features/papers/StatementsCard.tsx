import { moscowDay, yearOf } from '@lepta/domain';
import { Card, ChoiceChips, ListRow, Ruled, Sheet, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { useMe, useNow } from '../../hooks';
import { PaperButton } from './PaperButton';
import { StatementSheet } from './StatementSheet';
import { papersStrings } from './strings';

export function StatementsCard(): ReactNode {
  const t = useStrings(papersStrings);
  const { role, kycStatus, createdAt } = useMe();
  const thisYear = yearOf(moscowDay(useNow()));
  const [year, setYear] = useState(thisYear);
  const [open, setOpen] = useState<'statement' | 'year' | null>(null);
  if (!role || kycStatus !== 'approved') return null;

  const close = (): void => setOpen(null);
  const years = Array.from(
    { length: thisYear - yearOf(moscowDay(createdAt)) + 1 },
    (_, back) => thisYear - back,
  );
  const yearly = { title: t(`statements.yearly.${role}`), hint: t(`statements.yearlyHint.${role}`) };

  return (
    <Card title={t('statements.title')}>
      <Ruled>
        <ListRow
          icon="format-list-bulleted"
          title={t('statements.account')}
          caption={t('statements.accountHint')}
          onPress={() => setOpen('statement')}
        />
        <ListRow
          icon="percent-outline"
          title={yearly.title}
          caption={yearly.hint}
          onPress={() => setOpen('year')}
        />
      </Ruled>
      <StatementSheet visible={open === 'statement'} onClose={close} />
      <Sheet
        visible={open === 'year'}
        onClose={close}
        title={yearly.title}
        subtitle={yearly.hint}
        footer={<PaperButton variant="filled" paper={{ kind: 'year', year }} />}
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
