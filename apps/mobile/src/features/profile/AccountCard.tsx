import type { KycStatus } from '@lepta/domain';
import { Card, DividedList, ListRow, type Tone, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSupport } from '@/features/auth/useSupport';
import { useMe } from '@/hooks';
import { profileStrings } from './strings';

const IDENTITY_TONES: Record<KycStatus, Tone> = {
  none: 'warning',
  pending: 'info',
  approved: 'primary',
  rejected: 'error',
};

export function AccountCard(): ReactNode {
  const t = useStrings(profileStrings);
  const { navigate } = useNavigation();
  const { kycStatus } = useMe();
  const support = useSupport();
  return (
    <Card title={t('section.account')} gap={4}>
      <DividedList>
        <ListRow
          icon="card-account-details-outline"
          tone={IDENTITY_TONES[kycStatus]}
          title={t('identity.title')}
          caption={t(`identity.${kycStatus}`)}
          onPress={() => navigate('Identity')}
        />
        <ListRow icon="file-document-outline" title={t('documents')} onPress={() => navigate('Documents')} />
        <ListRow icon="shield-lock-outline" title={t('security')} onPress={() => navigate('Security')} />
        {support && <ListRow icon="email-outline" {...support} />}
      </DividedList>
    </Card>
  );
}
