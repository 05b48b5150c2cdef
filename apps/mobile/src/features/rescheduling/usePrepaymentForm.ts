import { outlookOf, planPrepayment, prepaymentForm, type Kopecks, type PrepaymentEvent } from '@lepta/domain';
import { useFailureText, useFormat, useZodForm } from '@lepta/ui';
import { useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useMoneyAction, type MoneyAction } from '@/features/money';
import type { LiveLoan } from '@/features/myLoan/useLiveLoan';

type Plan = Exclude<ReturnType<typeof planPrepayment>, { reason: string }>;

/** A shorter term saves the most, but a bullet loan keeps its term, as does one restructured today. */
const usualChoice = ({ loan, state }: LiveLoan): PrepaymentEvent['reduce'] =>
  loan.scheduleType === 'bullet' || state.restructuredAt === state.today ? 'payment' : 'term';

function planFor(live: LiveLoan, amount: Kopecks, reduce = usualChoice(live)): Plan | null {
  const plan = planPrepayment(live, { amount, reduce }, live.dayEnd);
  return 'reason' in plan ? null : plan;
}

/** The prepayment of all the money waiting, where that is more than an installment and can be applied. */
export function planForWaiting(live: LiveLoan): Plan | null {
  const { waiting } = live.state;
  return waiting > outlookOf(live.state).nextPayment ? planFor(live, waiting) : null;
}

export interface PrepaymentForm {
  control: Control<z.input<typeof prepaymentForm>, unknown, z.output<typeof prepaymentForm>>;
  action: MoneyAction<'requestPrepayment'>;
  /** What the typed sum would do. Null while it cannot be prepaid. */
  plan: Plan | null;
  submit(): unknown;
}

export function usePrepaymentForm(live: LiveLoan): PrepaymentForm {
  const format = useFormat();
  const failureText = useFailureText();
  const action = useMoneyAction('requestPrepayment');
  const { control, handleSubmit, setError } = useZodForm(prepaymentForm, {
    amount: planForWaiting(live) ? format.typedMoney(live.state.waiting) : '',
    reduce: usualChoice(live),
  });
  const typed = prepaymentForm.safeParse(useWatch({ control })).data;

  const submit = handleSubmit((asked) => {
    const plan = planPrepayment(live, asked, live.dayEnd);
    if ('reason' in plan)
      setError('amount', { type: 'manual', message: failureText(plan) }, { shouldFocus: true });
    else action.start({ loanId: live.loan.id, ...asked });
  });
  return { control, action, submit, plan: typed ? planFor(live, typed.amount, typed.reduce) : null };
}
