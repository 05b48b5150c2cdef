import { qualificationOf, useDocument } from '@lepta/client';
import { YEARLY_LIMIT } from '@lepta/domain';
import { Banner, QueryContent, StateCard, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { IdentityNotice } from '@/features/identity/IdentityNotice';
import { QualificationForm } from '@/features/identity/QualificationForm';
import { qualificationStrings } from '@/features/identity/strings';
import { useMe } from '@/hooks';

export function QualificationScreen(): ReactNode {
  const t = useStrings(qualificationStrings);
  const { id, investorType, kycStatus } = useMe();
  const mayApply = kycStatus === 'approved' && investorType === 'unqualified';
  const latest = useDocument(mayApply ? qualificationOf(id) : null);
  return (
    <Screen title={t('title')}>
      <Banner
        tone={investorType === 'qualified' ? 'success' : 'primary'}
        icon="certificate-outline"
        title={t(`${investorType}.title`)}
        message={t(`${investorType}.hint`, { limit: YEARLY_LIMIT })}
      />
      <IdentityNotice />
      {mayApply && (
        <QueryContent query={latest}>
          {(application) =>
            application && application.status !== 'rejected' ? (
              <StateCard
                icon="clock-outline"
                title={t('pending')}
                hint={t('pendingHint', { day: application.submittedAt })}
              />
            ) : (
              <QualificationForm rejected={application} />
            )
          }
        </QueryContent>
      )}
    </Screen>
  );
}
