import { PRESET_NAMES } from '@lepta/domain';
import { checkable, DividedList, ListRow, RadioMark, Stack, Touchable, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { autoInvestStrings } from './strings';
import type { StrategyForm } from './useStrategyForm';

export function PresetPicker({
  preset,
  applyPreset,
}: Pick<StrategyForm, 'preset' | 'applyPreset'>): ReactNode {
  const t = useStrings(autoInvestStrings);
  return (
    <Stack role="radiogroup" aria-label={t('presets.title')}>
      <DividedList>
        {PRESET_NAMES.map((name) => (
          <Touchable key={name} {...checkable('radio', name === preset, () => applyPreset(name))}>
            <ListRow
              title={t(`presets.${name}.name`)}
              caption={t(`presets.${name}.hint`)}
              leading={<RadioMark chosen={name === preset} />}
            />
          </Touchable>
        ))}
      </DividedList>
    </Stack>
  );
}
