import { MAX_FEE_PERCENT, percentInput, type Tariff } from '@lepta/domain';
import {
  Card,
  commonStrings,
  DividedList,
  FormPercent,
  LabelValueRow,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CommandButton } from '../../components';
import { settingsStrings } from './strings';

const fee = percentInput(0, MAX_FEE_PERCENT);
const schema = z.object({ originationFeePercent: fee, sellerFeePercent: fee });
const FEES = schema.keyof().options;

export function TariffCard({ tariff }: { tariff: Tariff }): ReactNode {
  const t = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const edit = (
    <CommandButton
      command="saveTariff"
      variant="tinted"
      size="sm"
      title={t('tariff.edit')}
      message={t('tariff.message')}
      restsOn={tariff}
      confirmTitle={common('save')}
      schema={schema}
      defaults={Object.fromEntries(FEES.map((name) => [name, format.number(tariff[name], 2)]))}
      input={(fees) => fees}
      done={t('tariff.done')}
    >
      {({ control }) =>
        FEES.map((name) => (
          <FormPercent key={name} control={control} name={name} label={t(`tariff.${name}`)} />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('tariff.title')} action={edit} gap={4}>
      <DividedList>
        {FEES.map((name) => (
          <LabelValueRow key={name} label={t(`tariff.${name}`)} value={format.percent(tariff[name])} />
        ))}
      </DividedList>
    </Card>
  );
}
