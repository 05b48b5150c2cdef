import { MAX_FEE_PERCENT, MAX_LATE_CHARGE_RATE, percentInput, type Tariff } from '@lepta/domain';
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
const schema = z.object({
  originationFeePercent: fee,
  sellerFeePercent: fee,
  lateChargeRate: percentInput(0, MAX_LATE_CHARGE_RATE),
});
const RATES = schema.keyof().options;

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
      seen={{ tariff }}
      editing={{
        describe: (rates) => Object.fromEntries(RATES.map((name) => [t(`tariff.${name}`), rates[name]])),
      }}
      confirmTitle={common('save')}
      schema={schema}
      defaults={Object.fromEntries(RATES.map((name) => [name, format.number(tariff[name], 2)]))}
      input={(rates) => rates}
      done={t('tariff.done')}
    >
      {({ control }) =>
        RATES.map((name) => (
          <FormPercent
            key={name}
            control={control}
            name={name}
            label={t(`tariff.${name}`)}
            hint={name === 'lateChargeRate' ? t('tariff.lateChargeHint') : undefined}
          />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('tariff.title')} action={edit} gap={4}>
      <DividedList>
        {RATES.map((name) => (
          <LabelValueRow key={name} label={t(`tariff.${name}`)} value={format.percent(tariff[name])} />
        ))}
      </DividedList>
    </Card>
  );
}
