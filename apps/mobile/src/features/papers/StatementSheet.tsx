import { dateInput, monthOf, moscowDay } from '@lepta/domain';
import { Button, FailureBanner, FormText, Sheet, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DatePickerButton } from '../../components';
import { useNow } from '../../hooks';
import { papersStrings } from './strings';
import { usePaper } from './usePaper';

const period = z.object({ from: dateInput, to: dateInput });

export function StatementSheet(sheet: { visible: boolean; onClose(): void }): ReactNode {
  const t = useStrings(papersStrings);
  const { numericDay } = useFormat();
  const today = moscowDay(useNow());
  const form = useZodForm(period, { from: numericDay(`${monthOf(today)}-01`), to: numericDay(today) });
  const { mutate, isPending, error } = usePaper();
  const submit = form.handleSubmit((days) => mutate({ kind: 'statement', ...days }));

  return (
    <Sheet
      {...sheet}
      title={t('statements.account')}
      footer={
        <Button icon="file-download-outline" title={t('savePdf')} loading={isPending} onPress={submit} />
      }
    >
      {(['from', 'to'] as const).map((name) => (
        <FormText
          key={name}
          control={form.control}
          name={name}
          label={t(`statements.${name}`)}
          placeholder={t('statements.placeholder')}
          inputMode="decimal"
          suffix={
            <DatePickerButton
              title={t('statements.pick', { field: t(`statements.${name}`) })}
              initial={today}
              latest={today}
              onPick={(day) => form.setValue(name, numericDay(day), { shouldValidate: true })}
            />
          }
        />
      ))}
      <FailureBanner error={error} />
    </Sheet>
  );
}
