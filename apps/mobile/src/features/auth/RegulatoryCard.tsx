import { Card, ListRow, Ruled, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOperator } from '../../hooks';
import { authStrings } from './strings';

/** Without a register entry in the operator's settings, it claims none. */
export function RegulatoryCard(): ReactNode {
  const t = useStrings(authStrings);
  const navigation = useNavigation();
  const operator = useOperator().data;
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
      <Ruled>
        {(['rules', 'risks'] as const).map((text) => (
          <ListRow
            key={text}
            title={t(`legal.${text}`)}
            onPress={() => navigation.navigate('LegalText', { text })}
          />
        ))}
      </Ruled>
    </Card>
  );
}
