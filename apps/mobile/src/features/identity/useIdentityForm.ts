import { useCommand } from '@lepta/client';
import { identityForm, type IdentityAnswers } from '@lepta/domain';
import { type Bound, useZodForm } from '@lepta/ui';
import { useFormDraft, useMe, useServices, useToday } from '@/hooks';

export type IdentityControl = Bound<IdentityAnswers>['control'];

interface IdentityForm {
  control: IdentityControl;
  send(): Promise<void>;
  sending: boolean;
  /** Sending was tried, and some field is still wrong. */
  invalid: boolean;
  error: Error | null;
}

export function useIdentityForm(answers: IdentityAnswers): IdentityForm {
  const { vibrate } = useServices();
  const form = useZodForm(identityForm(useMe().role, useToday()), answers);
  const discardDraft = useFormDraft('identity', form);
  const submit = useCommand('submitKyc');
  const { isSubmitted, errors } = form.formState;

  // The new status unmounts the form before the answer comes, and `mutate` would then drop its callback.
  const send = form.handleSubmit((values) =>
    submit.mutateAsync(values).then(
      () => {
        discardDraft();
        vibrate('success');
      },
      () => {},
    ),
  );

  return {
    control: form.control,
    send,
    sending: submit.isPending || submit.isSuccess,
    invalid: isSubmitted && Object.keys(errors).length > 0,
    error: submit.error,
  };
}
