import { useClient, useSend } from '@lepta/client';
import { BORROWER_STATEMENT_LIMITS, refuse } from '@lepta/domain';
import { useState } from 'react';
import { useRuntime } from '@/runtime';
import type { PickedFile } from '@/services/services';

interface AddingStatements {
  pick(): void;
  isPending: boolean;
  pickFailed: boolean;
  /** The name of the file that is on its way. */
  sending: string | null;
  failures: { name: string; error: Error }[];
}

/** Sends the picked files one at a time. One that is refused does not stop the rest. */
export function useAddStatements(): AddingStatements {
  const client = useClient();
  const { services } = useRuntime();
  const [sending, setSending] = useState<string | null>(null);
  const [failures, setFailures] = useState<AddingStatements['failures']>([]);

  async function send({ name, size, base64 }: PickedFile): Promise<void> {
    setSending(name);
    if (size > BORROWER_STATEMENT_LIMITS.bytes) refuse({ reason: 'statement-file-too-large' });
    await client.call('addBorrowerStatement', { fileName: name, base64: await base64() });
  }

  const { mutate, isPending, isError } = useSend<void, void>(async () => {
    const { userId } = client.session.getState();
    const files = await services.files.pick();
    if (files.length > 0) setFailures([]);
    for (const file of files) {
      if (client.session.getState().userId === userId)
        await send(file).catch((error: Error) => setFailures((all) => [...all, { name: file.name, error }]));
      setSending(null);
      file.release();
    }
  });

  return { pick: mutate, isPending, pickFailed: isError, sending, failures };
}
