import {
  PRESET_NAMES,
  PRESETS,
  strategyForm,
  SUGGESTED_STRATEGY,
  type PresetName,
  type Strategy,
  type TypedStrategy,
} from '@lepta/domain';
import { useFormat, useZodForm, type Format } from '@lepta/ui';
import { hashKey } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';

export interface StrategyForm {
  form: UseFormReturn<TypedStrategy, unknown, Strategy>;
  /** What is typed, if all of it is valid. */
  strategy: Strategy | undefined;
  /** The preset that the typed values match. */
  preset: PresetName | undefined;
  applyPreset(name: PresetName): void;
}

const typedRisk = (
  { number }: Format,
  risk: (typeof PRESETS)[PresetName],
): Pick<TypedStrategy, keyof typeof risk> => ({
  ratings: risk.ratings,
  minRate: number(risk.minRate, 2),
  maxMacroShare: number(risk.maxMacroShare, 2),
  maxTermMonths: number(risk.maxTermMonths),
});

export function useStrategyForm(saved: Strategy | null): StrategyForm {
  const format = useFormat();
  const initial = saved ?? SUGGESTED_STRATEGY;
  const form = useZodForm(strategyForm, {
    ...typedRisk(format, initial),
    amountPerLoan: format.typedMoney(initial.amountPerLoan),
    reserve: format.typedMoney(initial.reserve),
    maxPerBorrower: initial.maxPerBorrower ? format.typedMoney(initial.maxPerBorrower) : '',
  });
  const typed = useWatch({ control: form.control });
  const withPreset = (name: PresetName): TypedStrategy => ({
    ...form.getValues(),
    ...typedRisk(format, PRESETS[name]),
  });
  return {
    form,
    strategy: strategyForm.safeParse(typed).data,
    preset: PRESET_NAMES.find((name) => hashKey([withPreset(name)]) === hashKey([typed])),
    applyPreset: (name) => form.reset(withPreset(name), { keepDefaultValues: true }),
  };
}
