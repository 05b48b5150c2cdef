import { useClient, useSend } from '@lepta/client';
import { BORROWER_STATEMENT_LIMITS, refuse } from '@lepta/domain';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useMe } from '@/hooks';
import { useRuntime } from '@/runtime';
import type { PickedFile } from '@/services/services';

/** A file on its way, or one that did not get in. */
interface Upload {
  userId: string;
  file: PickedFile;
  error: Error | null;
}

/** Outside the card, since the application can be sent meanwhile, and My loan must then tell how they ended. */
const useUploads = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

const change = (changed: (uploads: Upload[]) => Upload[]): void =>
  useUploads.setState(({ uploads }) => ({ uploads: changed(uploads) }));

const forgetFailures = (): void => change((all) => all.filter(({ error }) => !error));

interface AddingStatements {
  pick: () => void;
  pickFailed: boolean;
  uploads: Upload[];
}

/** Sends the picked files one at a time. One that is refused does not stop the rest. */
export function useAddStatements(): AddingStatements {
  const client = useClient();
  const { services } = useRuntime();
  const userId = useMe().id;
  const uploads = useUploads().uploads.filter((upload) => upload.userId === userId);
  useEffect(() => forgetFailures, []);

  async function send({ name, size, base64 }: PickedFile): Promise<void> {
    if (client.session.getState().userId !== userId) refuse({ reason: 'signed-out' });
    if (size > BORROWER_STATEMENT_LIMITS.bytes) refuse({ reason: 'statement-file-too-large' });
    await client.call('addBorrowerStatement', { fileName: name, base64: await base64() });
  }

  const { mutate, isError } = useSend<void, void>(async () => {
    const files = await services.files.pick();
    if (files.length > 0) forgetFailures();
    change((all) => [...all, ...files.map((file) => ({ userId, file, error: null }))]);
    for (const file of files) {
      await send(file).then(
        () => change((all) => all.filter((upload) => upload.file !== file)),
        (error: Error) =>
          change((all) => all.map((upload) => (upload.file === file ? { ...upload, error } : upload))),
      );
    }
    for (const file of files) file.release();
  });

  return { pick: () => mutate(), pickFailed: isError, uploads };
}
