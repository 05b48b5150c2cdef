import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import type { AutoInvestSettings, Buyer } from '@lepta/domain';
import { commonStrings, loadedTogether, QueryContent, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen, UnsavedGuard } from '@/components';
import { AutoInvestNotice } from '@/features/autoInvest/AutoInvestNotice';
import { AutoInvestSwitchCard } from '@/features/autoInvest/AutoInvestSwitchCard';
import { MarketCard } from '@/features/autoInvest/MarketCard';
import { PreviewCards } from '@/features/autoInvest/PreviewCards';
import { PurchasesCard } from '@/features/autoInvest/PurchasesCard';
import { StrategyCards } from '@/features/autoInvest/StrategyCards';
import { StrategySheet } from '@/features/autoInvest/StrategySheet';
import { autoInvestStrings } from '@/features/autoInvest/strings';
import { TicketOffer } from '@/features/autoInvest/TicketOffer';
import { useStrategyForm } from '@/features/autoInvest/useStrategyForm';
import { AutoInvestPausedBanner } from '@/features/cashOut/AutoInvestPausedBanner';
import { MoneyButton } from '@/features/money';
import { usePurchaseAction } from '@/features/yearlyLimit/usePurchaseAction';
import { useBuyer, useMe } from '@/hooks';

function StrategyEditor({ saved, buyer }: { saved: AutoInvestSettings | null; buyer: Buyer }): ReactNode {
  const t = useStrings(autoInvestStrings);
  const common = useStrings(commonStrings);
  const editing = useStrategyForm(saved, buyer);
  const action = usePurchaseAction('placeAutoInvest');
  const [armed, setArmed] = useState(false);
  const { formState, handleSubmit } = editing.form;
  const enabled = saved?.enabled ?? false;
  const save = handleSubmit((strategy) => action.start(strategy));
  return (
    <Screen
      title={t('title')}
      footer={
        <MoneyButton action={action} title={enabled ? common('save') : t('saveAndStart')} onPress={save} />
      }
    >
      <AutoInvestPausedBanner />
      <AutoInvestSwitchCard enabled={enabled} armed={armed} onArm={setArmed} />
      <AutoInvestNotice withLink={false} />
      <TicketOffer {...editing} buyer={buyer} />
      <StrategyCards {...editing} wallet={buyer.wallet} />
      <MarketCard {...editing} />
      <PreviewCards strategy={editing.strategy} buyer={buyer} />
      <PurchasesCard />
      <StrategySheet action={action} />
      <UnsavedGuard when={(formState.isDirty || armed) && !action.isDone} />
    </Screen>
  );
}

export function AutoInvestScreen(): ReactNode {
  const t = useStrings(autoInvestStrings);
  const settings = useDocument(autoInvestSettingsOf(useMe().id));
  const query = loadedTogether(settings, useBuyer(), (saved, buyer) => ({ saved, buyer }));
  if (query.data) return <StrategyEditor {...query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
