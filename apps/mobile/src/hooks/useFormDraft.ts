import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useServices } from '@/runtime';
import { draftKey, openDraft, saveDraft, type DraftName } from '@/stores/drafts';
import { useDraftBasis } from './useDraftBasis';
import { useMe } from './useMe';

/**
 * Keeps what is typed into a form in secure storage, until the form is sent from this device or another.
 * Call the returned function once it is sent from here.
 */
export function useFormDraft<Values extends FieldValues>(
  name: DraftName,
  { reset, subscribe }: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
): () => void {
  const { secureStorage } = useServices();
  const key = draftKey(useMe().id, name);
  const basis = useDraftBasis(name);
  const stage = useRef<'untouched' | 'restored' | 'typed' | 'sent'>('untouched');

  useEffect(() => {
    if (basis === undefined) return;
    let current = true;
    void openDraft(secureStorage, key, basis).then((draft) => {
      if (!current || stage.current === 'typed' || stage.current === 'sent') return;
      if (draft) reset((values) => ({ ...values, ...draft }), { keepDefaultValues: true });
      else if (stage.current === 'restored') reset();
      stage.current = draft ? 'restored' : 'untouched';
    });
    return () => void (current = false);
  }, [secureStorage, key, basis, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name: field }) => {
          if (!field || stage.current === 'sent') return;
          stage.current = 'typed';
          void saveDraft(secureStorage, key, basis ?? null, values);
        },
      }),
    [secureStorage, key, basis, subscribe],
  );

  return () => {
    stage.current = 'sent';
    void secureStorage.removeItem(key);
  };
}
