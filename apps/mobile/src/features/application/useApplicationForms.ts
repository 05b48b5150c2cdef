import { companyOf, loanFilesOfBorrower, useDocument, useList } from '@lepta/client';
import {
  applicationForm,
  declaredForm,
  isIssued,
  LOAN_LIMITS,
  regionOfInn,
  type Declared,
  type Loan,
} from '@lepta/domain';
import { useFormat, useZodForm, type Format } from '@lepta/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useFormDraft, useMe } from '@/hooks';
import type { DraftName } from '@/stores/drafts';

export type TypedRequest = z.input<typeof applicationForm>;
export type TypedBusiness = z.input<typeof declaredForm>;

interface DraftedForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  discardDraft(): void;
}

/** Starting values may be read after the form opens. They never replace what has been typed. */
function useDraftedForm<Input extends FieldValues, Output>(
  name: DraftName,
  schema: z.ZodType<Output, Input>,
  start: DefaultValues<Input>,
): DraftedForm<Input, Output> {
  const form = useZodForm(schema, start);
  const { isDirty } = form.formState;
  const restart = useEffectEvent(() => isDirty || form.reset(start));
  const startKey = JSON.stringify(start);
  useEffect(() => void restart(), [startKey]);
  return { form, discardDraft: useFormDraft(name, form) };
}

function typedBusiness(last: Declared | undefined, inn: string, { typedMoney }: Format): TypedBusiness {
  return {
    industry: last?.industry ?? '',
    region: last?.region ?? regionOfInn(inn) ?? '',
    yearsInBusiness: String(last?.yearsInBusiness ?? ''),
    annualRevenue: last ? typedMoney(last.annualRevenue) : '',
    outcome: last && last.annualProfit < 0 ? 'loss' : 'profit',
    annualProfit: last ? typedMoney(Math.abs(last.annualProfit)) : '',
    debt: last ? typedMoney(last.debt) : '',
  };
}

interface ApplicationForms {
  request: DraftedForm<TypedRequest, z.output<typeof applicationForm>>;
  business: DraftedForm<TypedBusiness, Declared>;
  /** Which of them start from an earlier application. */
  fromLast: Record<'request' | 'business', boolean>;
}

/** `loans` are the borrower's, newest first. Before any application, that is the identity check's draft. */
export function useApplicationForms(loans: readonly Loan[]): ApplicationForms {
  const { id } = useMe();
  const format = useFormat();
  const [earlier] = useState(loans);
  const allFiles = useList(loanFilesOfBorrower(id)).data;
  const inn = useDocument(companyOf(id)).data?.inn ?? '';

  const [last] = earlier;
  const files = earlier.map((loan) => allFiles?.find((file) => file.id === loan.id));
  const asked = files[0]?.asked ?? last;
  const [declared] = files.flatMap((file) => file?.declared ?? []);
  return {
    request: useDraftedForm('application', applicationForm, {
      amount: asked ? format.typedMoney(asked.amount) : '',
      termMonths: String(asked?.termMonths ?? LOAN_LIMITS.termMonths.usual),
      // An issued loan has served its purpose.
      purpose: last && !isIssued(last) ? last.purpose : '',
    }),
    business: useDraftedForm('declared', declaredForm, typedBusiness(declared, inn, format)),
    fromLast: { request: !!last && last.status !== 'draft', business: !!declared },
  };
}
