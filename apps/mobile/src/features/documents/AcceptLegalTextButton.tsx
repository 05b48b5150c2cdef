import { useCommand } from '@lepta/client';
import { LEGAL_VERSIONS, type LegalText } from '@lepta/domain';
import { Button, FailureBanner, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { documentStrings } from './strings';

export function AcceptLegalTextButton({ text }: { text: LegalText }): ReactNode {
  const t = useStrings(documentStrings);
  const { mutate, isPending, error } = useCommand('acceptLegalText');
  return (
    <>
      <FailureBanner error={error} />
      <Button
        title={t('legal.accept')}
        loading={isPending}
        onPress={() => mutate({ text, version: LEGAL_VERSIONS[text] })}
      />
    </>
  );
}
