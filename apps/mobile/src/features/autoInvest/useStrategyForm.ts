import {
  largerTicket,
  PRESET_NAMES,
  PRESETS,
  strategyForm,
  suggestedMarketTerms,
  suggestedTicket,
  type Buyer,
  type Kopecks,
  type PresetName,
  type Strategy,
  type TypedStrategy,
} from '@lepta/domain';
import { useFormat, useZodForm, type Format } from '@lepta/ui';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useToday } from '@/hooks';

export interface StrategyForm {
  form: UseFormReturn<TypedStrategy, unknown, Strategy>;
  /** What is typed, if all of it is valid. */
  strategy: Strategy | undefined;
  /** The preset that the typed values match. */
  preset: PresetName | undefined;
  applyPreset(name: PresetName): void;
  /** A ticket that suits the money to be placed, if the form's is far too small for it. */
  offeredTicket: Kopecks | null;
  takeOfferedTicket(): void;
  /** The form holds an offered ticket, which is not saved yet. */
  ticketRaised: boolean;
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

export function useStrategyForm(saved: Strategy | null, buyer: Buyer): StrategyForm {
  const format = useFormat();
  const today = useToday();
  const initial: Strategy = saved ?? {
    ...PRESETS.balanced,
    reserve: 0,
    amountPerLoan: suggestedTicket(buyer, 0, today),
  };
  const { maxPrice, minYield } = initial.market ?? suggestedMarketTerms(initial);
  const form = useZodForm(strategyForm, {
    ...typedRisk(format, initial),
    amountPerLoan: format.typedMoney(initial.amountPerLoan),
    reserve: format.typedMoney(initial.reserve),
    maxPerBorrower: initial.maxPerBorrower ? format.typedMoney(initial.maxPerBorrower) : '',
    market: {
      on: !!initial.market,
      maxPrice: format.number(maxPrice, 2),
      minYield: format.number(minYield, 2),
    },
  });
  const typed = useWatch({ control: form.control });
  const strategy = strategyForm.safeParse(typed).data;
  // A ticket that is being typed is the investor's own choice, and is small until its last digit.
  const ticketEdited = form.formState.dirtyFields.amountPerLoan;
  const offeredTicket = strategy && !ticketEdited ? largerTicket(strategy, buyer, today) : null;
  const [taken, setTaken] = useState<Kopecks | null>(null);

  const withPreset = (name: PresetName): TypedStrategy => ({
    ...form.getValues(),
    ...typedRisk(format, PRESETS[name]),
  });

  function takeOfferedTicket(): void {
    if (!offeredTicket) return;
    setTaken(offeredTicket);
    form.setValue('amountPerLoan', format.typedMoney(offeredTicket), { shouldDirty: true });
  }

  return {
    form,
    strategy,
    preset: PRESET_NAMES.find((name) => hashKey([withPreset(name)]) === hashKey([typed])),
    applyPreset(name) {
      form.reset(withPreset(name), { keepDefaultValues: true });
      takeOfferedTicket();
      if (!typed.market?.on)
        form.setValue('market.minYield', format.number(suggestedMarketTerms(PRESETS[name]).minYield, 2));
    },
    offeredTicket,
    takeOfferedTicket,
    ticketRaised: taken === strategy?.amountPerLoan && taken !== saved?.amountPerLoan,
  };
}
