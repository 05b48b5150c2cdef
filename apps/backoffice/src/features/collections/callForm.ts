import {
  blankAsNull,
  CALL_OUTCOMES,
  collectionsCommands,
  dateInput,
  rublesInput,
  type InputOf,
} from '@lepta/domain';
import { z } from 'zod';

export type TypedCall = Record<
  'result' | 'privateNote' | 'promisedAmount' | 'promisedDate' | 'nextCallDate',
  string
>;

export const noteForm = collectionsCommands.addPrivateNote.input.omit({ loanId: true });

const privateNote = blankAsNull(noteForm.shape.privateNote);

/** Only the fields that the chosen result shows are read. */
const byResult = z.discriminatedUnion('result', [
  z.object({
    result: z.literal('promised'),
    privateNote,
    promisedAmount: rublesInput,
    promisedDate: dateInput,
  }),
  z.object({ result: z.enum(CALL_OUTCOMES), privateNote, nextCallDate: blankAsNull(dateInput) }),
]);

export const callForm = byResult.transform(({ result, ...call }) => ({
  ...call,
  outcome: result === 'promised' ? 'reached' : result,
})) as z.ZodType as z.ZodType<Omit<InputOf<'logCall'>, 'loanId'>, TypedCall>;
