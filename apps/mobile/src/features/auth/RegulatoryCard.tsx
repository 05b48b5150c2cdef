import { LEGAL_WORDING } from '@lepta/domain';
import { Card, DividedList, ListRow, Text, useLanguage, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOperator } from '@/hooks';
import { authStrings } from './strings';
import { useSupport } from './useSupport';

/** Without a register entry in the operator's settings, it claims none. */
export function RegulatoryCard(): ReactNode {
  const t = useStrings(authStrings);
  const language = useLanguage();
  const navigation = useNavigation();
  const operator = useOperator().data;
  const support = useSupport();
  return (
    <Card title={t('notice.title')}>
      {operator && (
        <Text color="secondary">
          {operator.registerEntry
            ? t('notice.registered', { name: operator.legalName, entry: operator.registerEntry })
            : t('notice.unregistered', { name: operator.legalName })}
        </Text>
      )}
      <Text color="secondary">{t('notice.risk')}</Text>
      <DividedList>
        {(['rules', 'risks'] as const).map((text) => (
          <ListRow
            key={text}
            title={LEGAL_WORDING[text][language].title}
            onPress={() => navigation.navigate('LegalText', { text })}
          />
        ))}
        {support && <ListRow {...support} />}
      </DividedList>
    </Card>
  );
}
