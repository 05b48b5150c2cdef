import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '@/runtime';
import { draftKey, type DraftName } from '@/stores/drafts';
import { useMe } from './useMe';

/** Keeps what is typed into a form in secure storage. Call the returned function once the form is sent. */
export function useFormDraft<Values extends FieldValues>(
  name: DraftName,
  { reset, subscribe }: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
): () => void {
  const { secureStorage } = useServices();
  const key = draftKey(useMe().id, name);
  const stopSaving = useRef<() => void>(undefined);

  useEffect(() => {
    let typed = false;
    void secureStorage.getItem(key).then((draft) => {
      if (draft && !typed)
        reset((values) => ({ ...values, ...JSON.parse(draft) }), { keepDefaultValues: true });
    });
    stopSaving.current = subscribe({
      formState: { values: true },
      callback: ({ values, name: field }) => {
        if (!field) return;
        typed = true;
        void secureStorage.setItem(key, JSON.stringify(values));
      },
    });
    return stopSaving.current;
  }, [secureStorage, key, reset, subscribe]);

  return () => {
    stopSaving.current?.();
    void secureStorage.removeItem(key);
  };
}
