import { OFFER_PRICE, percentInput, type Percent } from '@lepta/domain';
import { ChoiceChips, FormPercent, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { sellStrings } from './sellStrings';

const priceInput = percentInput(OFFER_PRICE.min, OFFER_PRICE.max);
const priceForm = z.object({ pricePercent: priceInput });
const USUAL_PRICES = ['95', '98', '100'].map((value) => ({ value, label: `${value}%` }));

interface Pricing {
  form: UseFormReturn<z.input<typeof priceForm>, unknown, z.output<typeof priceForm>>;
  typed: string;
  /** What is typed, if it is valid. */
  price: Percent | undefined;
}

export function usePricing(initial: string): Pricing {
  const form = useZodForm(priceForm, { pricePercent: initial });
  const typed = useWatch({ control: form.control, name: 'pricePercent' });
  return { form, typed, price: priceInput.safeParse(typed).data };
}

export function PriceField({ form, typed }: Pricing): ReactNode {
  const t = useStrings(sellStrings);
  return (
    <>
      <FormPercent
        control={form.control}
        name="pricePercent"
        label={t('price')}
        hint={t('priceHint', OFFER_PRICE)}
        selectTextOnFocus
      />
      <ChoiceChips
        label={t('usualPrices')}
        options={USUAL_PRICES}
        value={typed}
        onChange={(price) => form.setValue('pricePercent', price, { shouldValidate: true })}
      />
    </>
  );
}
