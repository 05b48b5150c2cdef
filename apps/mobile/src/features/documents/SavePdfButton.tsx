import type { PaperRequest } from '@lepta/domain';
import { Button, type ButtonProps, FailureBanner, Stack, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { documentStrings } from './strings';
import { usePaper } from './usePaper';

interface SavePdfButtonProps extends Partial<Pick<ButtonProps, 'title' | 'variant'>> {
  paper: PaperRequest;
}

export function SavePdfButton({ paper, title, variant = 'outline' }: SavePdfButtonProps): ReactNode {
  const t = useStrings(documentStrings);
  const { mutate, isPending, error } = usePaper();
  return (
    <Stack gap={8}>
      <FailureBanner error={error} />
      <Button
        variant={variant}
        icon="file-download-outline"
        title={title ?? t('savePdf')}
        loading={isPending}
        onPress={() => mutate(paper)}
      />
    </Stack>
  );
}
