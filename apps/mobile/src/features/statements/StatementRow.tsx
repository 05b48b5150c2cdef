import { NBSP, type StatementFile } from '@lepta/domain';
import { IconButton, ListRow, useFormat, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { statementStrings } from './strings';

export function StatementRow({ file, removable }: { file: StatementFile; removable: boolean }): ReactNode {
  const t = useStrings(statementStrings);
  const { numericDay } = useFormat();
  const [asking, setAsking] = useState(false);
  const named = { name: file.name, period: `${numericDay(file.from)}${NBSP}– ${numericDay(file.to)}` };
  const accounts = file.accounts.map((digits) => `••${NBSP}${digits}`).join(', ');
  return (
    <>
      <ListRow
        testID="bank-statement"
        title={t('accounts', { count: file.accounts.length, accounts })}
        caption={`${named.period}\n${file.name}`}
        trailing={
          removable && (
            <IconButton
              plain
              icon="trash-can-outline"
              label={t('remove.label', named)}
              onPress={() => setAsking(true)}
            />
          )
        }
      />
      <CommandDialog
        danger
        visible={asking}
        command="removeBorrowerStatement"
        input={{ fileId: file.id }}
        title={t('remove.title')}
        message={t('remove.message', named)}
        confirmTitle={t('remove.confirm')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
