import { useClient, useSend } from '@lepta/client';
import { CSV_TYPE, type PaperRequest } from '@lepta/domain';
import { useLanguage } from '@lepta/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import { useShareFile } from '@/features/lock/useShareFile';

/** Has the server make a file, and offers it through the phone's share sheet. */
export function usePaper(): UseMutationResult<void, Error, PaperRequest> {
  const client = useClient();
  const language = useLanguage();
  const share = useShareFile();
  return useSend(async (paper) => {
    const { fileName, base64 } = await client.call('renderPaper', { paper, language });
    const mimeType = paper.kind === 'months' ? CSV_TYPE : 'application/pdf';
    await share({ name: fileName, mimeType, content: base64, encoding: 'base64' });
  });
}
