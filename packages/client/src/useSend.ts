import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * A mutation whose repeat joins the run that is under way with the same input. A second tap or Enter can come
 * before the render that disables its button.
 */
export function useSend<Input, Result>(
  send: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const [running] = useState(() => new Map<string, Promise<Result>>());
  return useMutation({
    mutationFn(input) {
      const key = hashKey([input]);
      const run = running.get(key) ?? send(input).finally(() => running.delete(key));
      running.set(key, run);
      return run;
    },
  });
}
