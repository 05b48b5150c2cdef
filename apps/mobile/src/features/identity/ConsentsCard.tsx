import type { LegalText } from '@lepta/domain';
import { Card, Chip, Divider, FormCheckbox, Row, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { identityStrings } from './strings';
import type { IdentityControl } from './useIdentityForm';

function TextLinks({ texts }: { texts: LegalText[] }): ReactNode {
  const t = useStrings(identityStrings);
  const navigation = useNavigation();
  return (
    <Row wrap gap={4}>
      {texts.map((text) => (
        <Chip
          key={text}
          icon="file-document-outline"
          label={t(`read.${text}`)}
          onPress={() => navigation.navigate('LegalText', { text })}
        />
      ))}
    </Row>
  );
}

export function ConsentsCard({ control }: { control: IdentityControl }): ReactNode {
  const t = useStrings(identityStrings);
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Card title={t('consents')} gap={8}>
      <FormCheckbox control={control} name="consentsToPersonalData" label={t('personalData')} />
      <TextLinks texts={['personalData']} />
      <Divider />
      {kind === 'proprietor' && (
        <>
          <FormCheckbox control={control} name="consentsToShowName" label={t('showName')} />
          <Divider />
        </>
      )}
      <FormCheckbox control={control} name="acceptsRulesAndRisks" label={t('rulesAndRisks')} />
      <TextLinks texts={['rules', 'risks']} />
    </Card>
  );
}
