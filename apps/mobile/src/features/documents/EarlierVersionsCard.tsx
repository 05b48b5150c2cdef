import { consentsOf, useList } from '@lepta/client';
import { LEGAL_VERSIONS, outdatedTexts, type LegalText } from '@lepta/domain';
import { Card, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { SavePdfButton } from './SavePdfButton';
import { documentStrings } from './strings';

/** What the client accepted before. Only the server keeps those wordings. */
export function EarlierVersionsCard({ text }: { text: LegalText }): ReactNode {
  const t = useStrings(documentStrings);
  const { id, acceptedVersions } = useMe();
  const versions = (useList(consentsOf(id)).data ?? [])
    .flatMap((each) => (each.text === text && each.version < LEGAL_VERSIONS[text] ? each.version : []))
    .sort((one, other) => other - one);
  const [latest] = versions;
  if (!latest) return null;
  const binds = outdatedTexts(acceptedVersions).includes(text);
  return (
    <Card title={t('legal.earlier')} subtitle={binds ? t('legal.binds', { version: latest }) : undefined}>
      {versions.map((version) => (
        <SavePdfButton
          key={version}
          title={t('legal.saveVersion', { version })}
          paper={{ kind: 'legal', text, version }}
        />
      ))}
    </Card>
  );
}
