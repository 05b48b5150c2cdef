import { useCommand, useConnection } from '@lepta/client';
import { awaitsApproval, type CommandOfKind, type InputOf, type ResultOf, type SeenOf } from '@lepta/domain';
import { useStrings, useZodForm } from '@lepta/ui';
import { use } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { partStrings } from '../components/strings';
import { announce } from '../components/SuccessToast';
import { CommandProgressContext } from './commandProgress';
import { useEditedRecord, type EditConflict, type Editing } from './useEditedRecord';

export type StaffCommand = CommandOfKind<'direct' | 'once'>;

export interface CommandFormOptions<Name extends StaffCommand, Typed extends FieldValues, Parsed> {
  command: Name;
  /** Left out when the command asks for nothing. */
  schema?: z.ZodType<Parsed, Typed>;
  defaults?: NoInfer<DefaultValues<Typed>>;
  input: (values: NoInfer<Parsed>) => NoInfer<InputOf<Name>>;
  /** The record's fields as they are shown. The server refuses the command if they have changed. */
  seen?: NoInfer<SeenOf<Name>>;
  /** Says that `defaults` are a live record's values. */
  editing?: NoInfer<Editing<Typed>>;
  /** False while there is nothing to send, which stops Enter as well as the button. */
  ready?: (form: { isDirty: boolean }) => boolean;
  /** Announced on success, unless the command waits for a second member. */
  done?: string;
  onDone?: (result: NoInfer<ResultOf<Name>>) => void;
  onFailed?: (error: Error, values: NoInfer<Parsed>) => void;
}

interface CommandForm<Typed extends FieldValues, Parsed> {
  form: UseFormReturn<Typed, unknown, Parsed>;
  submit(): Promise<void>;
  /** Back to the defaults, with no error. */
  reset(): void;
  /** The form cannot be sent until it is settled. */
  conflict: EditConflict | null;
  canSubmit: boolean;
  busy: boolean;
  error: Error | null;
}

/** A form that runs a command. Sending the same input again reuses its request id, so it is carried out once. */
export function useCommandForm<Name extends StaffCommand, Typed extends FieldValues, Parsed>({
  command,
  schema = z.custom<Parsed>() as z.ZodType as z.ZodType<Parsed, Typed>,
  defaults = {} as DefaultValues<Typed>,
  input,
  seen,
  editing,
  ready = () => true,
  done,
  onDone,
  onFailed,
}: CommandFormOptions<Name, Typed, Parsed>): CommandForm<Typed, Parsed> {
  const t = useStrings(partStrings);
  const form = useZodForm(schema, defaults);
  const mutation = useCommand(command);
  const report = use(CommandProgressContext);
  const conflict = useEditedRecord(form, schema, defaults as Typed, editing);
  // A call that went unanswered may be retried at once.
  const canSubmit = useConnection() !== 'offline' && ready(form.formState) && !conflict;

  // Live data can unmount the form before the answer comes, and `mutate` would then drop its callback.
  const send = (values: Parsed): Promise<void> => {
    report(command, 'sent');
    return mutation.mutateAsync({ ...input(values), ...(seen && { seen }) }).then(
      (result) => {
        report(command, awaitsApproval(result) ? 'not-done' : 'done');
        if (awaitsApproval(result)) announce(t('proposed'));
        else if (done) announce(done);
        onDone?.(result);
      },
      (error) => {
        report(command, 'not-done');
        onFailed?.(error, values);
      },
    );
  };

  return {
    form,
    submit: async () => (canSubmit && !mutation.isPending ? form.handleSubmit(send)() : undefined),
    reset: () => {
      form.reset(defaults);
      mutation.reset();
    },
    conflict: mutation.isPending ? null : conflict,
    canSubmit,
    busy: mutation.isPending,
    error: mutation.error,
  };
}
