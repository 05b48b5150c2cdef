import { useConnection } from '@lepta/client';
import { isResidencyFixed, isTaxResident } from '@lepta/domain';
import { Button, Card, clientStrings, ResidencyChange, Text, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { CommandDialog } from '@/components';
import { useSupport } from '@/features/auth/useSupport';
import type { TaxYearProps } from './cards';
import { taxStrings } from './strings';

export function ResidencyCard({ wallet, year }: TaxYearProps): ReactNode {
  const t = useStrings(taxStrings);
  const label = useStrings(clientStrings);
  const online = useConnection() === 'online';
  const support = useSupport();
  const resident = isTaxResident(wallet, year);
  const fixed = isResidencyFixed(wallet, year);
  // Live data must not turn an open question into its opposite.
  const [{ open, wanted }, ask] = useState({ open: false, wanted: !resident });
  return (
    <Card testID="residency" title={label('taxStatus')}>
      <Text color="secondary">{t(fixed ? 'status.fixed' : `status.is.${resident}`, { year })}</Text>
      {fixed && support && <Button variant="outline" title={support.title} onPress={support.onPress} />}
      {!fixed && (
        <Button
          variant="outline"
          title={t('status.change')}
          disabled={!online}
          onPress={() => ask({ open: true, wanted: !resident })}
        />
      )}
      <CommandDialog
        visible={open}
        command="declareTaxResidency"
        input={{ taxResident: wanted }}
        title={t(`status.ask.${wanted}`)}
        message={t(`status.means.${wanted}`, { year })}
        confirmTitle={t(`status.confirm.${wanted}`)}
        onClose={() => ask({ open: false, wanted })}
      >
        <ResidencyChange wallet={wallet} year={year} resident={wanted} />
      </CommandDialog>
    </Card>
  );
}
