import type { Handler } from '../../core/commands/handlers';
import { reversePayment } from './reversal';
import { assignPayment } from './unmatched';

/** The command's own decision, left unapplied. */
export const previewPayment: Handler<'previewPayment'> = async (
  { store },
  { paymentId, assignTo },
  caller,
) => {
  const { before, after } = assignTo
    ? await assignPayment(store.scratch(), { paymentId, ...assignTo }, caller)
    : await reversePayment(store.scratch(), { paymentId, cause: '' }, caller);
  return { before, after };
};
