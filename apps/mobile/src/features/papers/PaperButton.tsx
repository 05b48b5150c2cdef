import type { PaperRequest } from '@lepta/domain';
import { Button, FailureBanner, Stack, useStrings, type ButtonProps } from '@lepta/ui';
import type { ReactNode } from 'react';
import { papersStrings } from './strings';
import { usePaper } from './usePaper';

interface PaperButtonProps extends Partial<Pick<ButtonProps, 'title' | 'variant'>> {
  paper: PaperRequest;
}

export function PaperButton({ paper, title, variant = 'outline' }: PaperButtonProps): ReactNode {
  const t = useStrings(papersStrings);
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
