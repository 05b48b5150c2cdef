import { LEGAL_VERSIONS, LEGAL_WORDING, outdatedTexts } from '@lepta/domain';
import { Card, Stack, Text, useLanguage, useStrings } from '@lepta/ui';
import { use, type ReactNode } from 'react';
import { Screen } from '@/components';
import { AcceptLegalTextButton } from '@/features/documents/AcceptLegalTextButton';
import { EarlierVersionsCard } from '@/features/documents/EarlierVersionsCard';
import { SavePdfButton } from '@/features/documents/SavePdfButton';
import { documentStrings } from '@/features/documents/strings';
import { MeContext } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';

/** Open to visitors too, who read the texts before they register. */
export function LegalTextScreen({ route }: ScreenProps<'LegalText'>): ReactNode {
  const { text } = route.params;
  const t = useStrings(documentStrings);
  const { title, clauses } = LEGAL_WORDING[text][useLanguage()];
  const me = use(MeContext);
  const outdated = outdatedTexts(me?.acceptedVersions).includes(text);

  return (
    <Screen title={t('title')} footer={outdated && <AcceptLegalTextButton text={text} />}>
      {me && <EarlierVersionsCard text={text} />}
      <Card title={title} subtitle={t('legal.version', { version: LEGAL_VERSIONS[text] })}>
        {clauses.map(([heading, body], index) => (
          <Stack key={heading} gap={4}>
            <Text variant="label">{`${index + 1}. ${heading}`}</Text>
            <Text color="secondary">{body}</Text>
          </Stack>
        ))}
      </Card>
      {me && <SavePdfButton paper={{ kind: 'legal', text }} />}
    </Screen>
  );
}
