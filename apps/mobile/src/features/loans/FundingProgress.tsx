import { percentRaised, type PublishedLoan } from '@lepta/domain';
import { ProgressBar, SplitRow, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { loansStrings } from './strings';

export function FundingProgress({ loan }: { loan: PublishedLoan }): ReactNode {
  const t = useStrings(loansStrings);
  const { percent } = useFormat();
  const { raised, amount } = loan;
  return (
    <Stack gap={4} testID="funding-progress">
      <ProgressBar label={t('progress')} value={raised} max={amount} />
      <SplitRow
        align="flex-start"
        minWidth={112}
        end={
          <Text variant="caption" weight="semibold">
            {percent(percentRaised(loan))}
          </Text>
        }
      >
        <Text variant="caption" color="secondary">
          {t('raisedOf', { raised, amount })}
        </Text>
      </SplitRow>
    </Stack>
  );
}
