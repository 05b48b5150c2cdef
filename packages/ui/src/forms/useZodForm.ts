import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/**
 * A form checked by a domain schema: a field shows its problem once it is left, and then as it is typed in.
 * `handleSubmit` gives the parsed values; a command takes the typed ones, from `getValues()`.
 */
export const useZodForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> =>
  useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
