import { useCommand } from '@lepta/client';
import { exposureTo, hasBlocked, type Exposure } from '@lepta/domain';
import {
  Card,
  DividedList,
  FailureBanner,
  LabelValueRow,
  QueryContent,
  SwitchRow,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useShareText } from '@/features/stats/useShareText';
import { exposureStrings } from './exposureStrings';
import { usePortfolio } from './usePortfolio';

function BlockSwitch({ businessId, blocked }: { businessId: string; blocked: boolean }): ReactNode {
  const t = useStrings(exposureStrings);
  const change = useCommand(blocked ? 'unblockBorrower' : 'blockBorrower');
  return (
    <>
      <SwitchRow
        label={t('block.label')}
        hint={t(blocked ? 'block.on' : 'block.off')}
        value={blocked}
        disabled={change.isPending}
        onChange={() => change.mutate({ businessId })}
      />
      <FailureBanner error={change.error} />
    </>
  );
}

function Figures({ exposure, blocked }: { exposure: Exposure; blocked: boolean }): ReactNode {
  const t = useStrings(exposureStrings);
  const { money } = useFormat();
  const shareText = useShareText();
  const { businessId, principal, reserved, total, share } = exposure;
  const subtitle = total > 0 ? t('share', { share: shareText(share) }) : t('none');
  return (
    <Card testID="exposure" gap={4} title={t('title')} subtitle={subtitle}>
      <DividedList>
        {principal > 0 && <LabelValueRow label={t('principal')} value={money(principal)} />}
        {reserved > 0 && <LabelValueRow label={t('reserved')} value={money(reserved)} />}
        {principal > 0 && reserved > 0 && <LabelValueRow strong label={t('total')} value={money(total)} />}
        <BlockSwitch businessId={businessId} blocked={blocked} />
      </DividedList>
    </Card>
  );
}

/** The investor's own money with one borrower, and the switch that blocks it. */
export function ExposureCard({ businessId }: { businessId: string }): ReactNode {
  return (
    <QueryContent query={usePortfolio()}>
      {({ wallet, totals }) => (
        <Figures exposure={exposureTo(wallet, totals, businessId)} blocked={hasBlocked(wallet, businessId)} />
      )}
    </QueryContent>
  );
}
