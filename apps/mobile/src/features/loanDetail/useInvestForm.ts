import {
  checkInvestment,
  investmentForm,
  largestInvestment,
  smallestInvestment,
  usualInvestments,
  type Buyer,
  type Instant,
  type InvestmentRefusal,
  type Kopecks,
  type Prospect,
} from '@lepta/domain';
import { type Loadable, useFormat, useZodForm } from '@lepta/ui';
import { useWatch, type Control } from 'react-hook-form';
import { usePurchaseAction, type PurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { useBuyer } from '@/hooks';

export interface InvestForm {
  control: Control<{ amount: string }, unknown, { amount: Kopecks }>;
  action: PurchaseAction<'invest'>;
  buyer: Loadable<Buyer>;
  /** What is typed, if it passes every rule. */
  amount: Kopecks | null;
  largest: Kopecks;
  usual: Kopecks[];
  /** The rule that the typed amount breaks. */
  refusal: InvestmentRefusal | null;
  /** The rule that leaves no amount possible. */
  obstacle: InvestmentRefusal | null;
  fill(amount: Kopecks): void;
  submit(): Promise<void>;
  clear(): void;
}

/** Checks the amount as it is typed, with the function that the server decides by. */
export function useInvestForm(prospect: Prospect | null | undefined, now: Instant): InvestForm {
  const { typedMoney } = useFormat();
  const buyer = useBuyer();
  const action = usePurchaseAction('invest');
  const { control, formState, ...form } = useZodForm(investmentForm, { amount: '' });
  const typed = investmentForm.safeParse(useWatch({ control })).data?.amount ?? null;
  const { touchedFields, isSubmitted } = formState;

  const check = (amount: Kopecks | null): InvestmentRefusal | null =>
    amount && prospect && buyer.data ? checkInvestment(buyer.data, prospect, amount, now) : null;
  const refusal = check(typed);
  // Every amount is too small while its first digits are typed, and may be too large once it has been invested.
  const premature = refusal?.reason === 'below-minimum' && !touchedFields.amount && !isSubmitted;

  return {
    control,
    action,
    buyer,
    amount: refusal ? null : typed,
    largest: prospect && buyer.data ? largestInvestment(buyer.data, prospect, now) : 0,
    usual: prospect && buyer.data ? usualInvestments(buyer.data, prospect, now) : [],
    refusal: premature || action.attempt ? null : refusal,
    obstacle: check(prospect ? smallestInvestment(prospect.loan) : null),
    fill(amount) {
      action.reset();
      form.setValue('amount', typedMoney(amount), { shouldValidate: true });
    },
    submit: form.handleSubmit(({ amount }) =>
      prospect && !check(amount)
        ? action.start({ loanId: prospect.loan.id, amount })
        : form.setFocus('amount'),
    ),
    clear: () => form.reset(),
  };
}
