import {
  ANY_LOAN,
  investmentForm,
  MIN_INVESTMENT,
  type Kopecks,
  type LoanFilter,
  type Percent,
  type PresetName,
} from '@lepta/domain';
import { useFailureText, useFormat, useZodForm } from '@lepta/ui';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

interface Choices {
  strategy: PresetName | 'filters';
  filter: LoanFilter;
  maxPrice: Percent;
}

/** What a plan is asked for. */
export interface PlanRequest {
  amount: Kopecks;
  choice: PresetName | LoanFilter;
  maxPrice: Percent;
}

export interface BasketForm extends Choices {
  control: Control<{ amount: string }, unknown, { amount: Kopecks }>;
  isBlank(): boolean;
  fill(amount: Kopecks): void;
  choose(changes: Partial<Choices>): void;
  submit(): Promise<void>;
}

export function useBasketForm(onSubmit: (request: PlanRequest) => void): BasketForm {
  const { typedMoney } = useFormat();
  const failureText = useFailureText();
  const { control, getValues, handleSubmit, setError, setValue } = useZodForm(investmentForm, { amount: '' });
  const [choices, setChoices] = useState<Choices>({ strategy: 'balanced', filter: ANY_LOAN, maxPrice: 100 });
  const { strategy, filter, maxPrice } = choices;
  return {
    ...choices,
    control,
    isBlank: () => getValues('amount') === '',
    fill: (amount) => setValue('amount', typedMoney(amount), { shouldValidate: true }),
    choose: (changes) => setChoices({ ...choices, ...changes }),
    submit: handleSubmit(({ amount }) => {
      if (amount >= MIN_INVESTMENT)
        return onSubmit({ amount, choice: strategy === 'filters' ? filter : strategy, maxPrice });
      const message = failureText({ reason: 'below-minimum', minimum: MIN_INVESTMENT });
      setError('amount', { type: 'manual', message }, { shouldFocus: true });
    }),
  };
}
