import { consentsOf, useList } from '@lepta/client';
import {
  consentId,
  LEGAL_TEXTS,
  LEGAL_VERSIONS,
  LEGAL_WORDING,
  outdatedTexts,
  type LegalText,
} from '@lepta/domain';
import { Badge, Card, DividedList, ListRow, useFormat, useLanguage, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks';
import { documentStrings } from './strings';

export function LegalTextsCard(): ReactNode {
  const t = useStrings(documentStrings);
  const { numericDay } = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const me = useMe();
  const consents = useList(consentsOf(me.id)).data;
  const outdated = outdatedTexts(me.acceptedVersions);

  function caption(text: LegalText): ReactNode {
    if (outdated.includes(text)) return <Badge tone="warning" label={t('legal.changed')} />;
    const version = LEGAL_VERSIONS[text];
    const consent = consents?.find(({ id }) => id === consentId(me.id, text));
    return consent
      ? t('legal.accepted', { version, date: numericDay(consent.acceptedAt) })
      : t('legal.version', { version });
  }

  return (
    <Card title={t('legal.title')} gap={4}>
      <DividedList>
        {LEGAL_TEXTS.map((text) => (
          <ListRow
            key={text}
            title={LEGAL_WORDING[text][language].title}
            caption={caption(text)}
            onPress={() => navigation.navigate('LegalText', { text })}
          />
        ))}
      </DividedList>
    </Card>
  );
}
