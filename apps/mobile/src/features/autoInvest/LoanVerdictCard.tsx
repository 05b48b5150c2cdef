import { autoInvestSettingsOf, marksOfBusiness, useDocument } from '@lepta/client';
import {
  decideAutoPurchase,
  isInArrears,
  moscowDay,
  planAutoInvest,
  principalOwedBy,
  type Buyer,
  type Instant,
  type Prospect,
  type Strategy,
} from '@lepta/domain';
import { Card, ListRow, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBuyer, useMe, useSummary } from '@/hooks';
import { autoInvestStrings } from './strings';
import { useAccountObstacle } from './useAccountObstacle';
import { useProspects } from './useProspects';

function SettingsLink({ title, caption }: { title: string; caption: string }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Card rows testID="loan-verdict">
      <ListRow title={title} caption={caption} onPress={() => navigate('AutoInvest')} />
    </Card>
  );
}

interface NextRunProps {
  strategy: Strategy;
  buyer: Buyer;
  loanId: string;
  now: Instant;
}

/** A loan that suits the settings may be the investor's own, or come after others that take the money. */
function NextRun({ strategy, buyer, loanId, now }: NextRunProps): ReactNode {
  const t = useStrings(autoInvestStrings);
  const prospects = useProspects(buyer).data ?? [];
  const step = planAutoInvest(strategy, buyer, prospects, now).steps.find(({ loan }) => loan.id === loanId);
  if (!step) return null;
  const { amount, skip } = step;
  if (!skip) return <SettingsLink title={t('loan.buys', { amount })} caption={t('loan.when')} />;
  return (
    <SettingsLink title={t('loan.skips')} caption={t(step.own ? 'skip.own-loan' : 'loan.othersFirst')} />
  );
}

/** What auto-invest makes of an open loan in which the investor has no money, while it is on. */
export function LoanVerdictCard({ prospect, now }: { prospect: Prospect; now: Instant }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const { id } = useMe();
  const { businessId } = prospect.loan;
  const settings = useDocument(autoInvestSettingsOf(id)).data;
  const marks = useDocument(marksOfBusiness(businessId)).data;
  const summary = useSummary().data;
  const buyer = useBuyer().data;
  const accountObstacle = useAccountObstacle();
  if (!settings?.enabled || !buyer || summary === undefined || prospect.reservation?.status === 'held')
    return null;

  const borrower = {
    inArrears: isInArrears(marks, moscowDay(now)),
    owed: principalOwedBy(summary, businessId),
  };
  const { skip } = decideAutoPurchase(settings, buyer, { ...prospect, ...borrower }, now);
  const reason = accountObstacle ?? (skip && t(`skip.${skip}`));
  if (reason) return <SettingsLink title={t('loan.skips')} caption={reason} />;
  return <NextRun strategy={settings} buyer={buyer} loanId={prospect.loan.id} now={now} />;
}
