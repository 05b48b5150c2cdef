import { useClient } from '@lepta/client';
import { BANK_FILE_LIMITS, refuse } from '@lepta/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { base64Of } from '../../components/FileInput';
import { useUrlText } from '../../hooks';

async function pack(file: File): Promise<string> {
  const packed = await new Response(file.stream().pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
  return base64Of(packed);
}

/** Sends a statement to be read, and opens its preview. */
export function useUpload(): UseMutationResult<void, Error, File> {
  const { call } = useClient();
  const [, open] = useUrlText('item');
  return useMutation({
    async mutationFn(file) {
      if (file.size > BANK_FILE_LIMITS.bytes) refuse({ reason: 'statement-too-large' });
      const gzipBase64 = await pack(file);
      if (gzipBase64.length > BANK_FILE_LIMITS.packedLength) refuse({ reason: 'statement-too-large' });
      open((await call('uploadStatement', { fileName: file.name, gzipBase64 })).importId);
    },
  });
}
