import { standingWithdrawalOf, useDocument } from '@lepta/client';
import type { StandingTerms } from '@lepta/domain';
import { loadedTogether, QueryContent, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen, UnsavedGuard } from '@/components';
import { HoldBanner, MoneyBlockNote, MoneyButton, useMoneyAction } from '@/features/money';
import { ConfirmSheet } from '@/features/standingWithdrawal/ConfirmSheet';
import { Order } from '@/features/standingWithdrawal/Order';
import { standingStrings } from '@/features/standingWithdrawal/strings';
import { useNeedsAccount } from '@/features/wallet/destination';
import { useMe, useWallet } from '@/hooks';

export function StandingWithdrawalScreen(): ReactNode {
  const t = useStrings(standingStrings);
  const stored = useDocument(standingWithdrawalOf(useMe().id));
  const loaded = loadedTogether(stored, useWallet(), (order, wallet) => ({ order, wallet }));
  const needsAccount = useNeedsAccount();
  const action = useMoneyAction('placeStandingWithdrawal');
  const [chosen, setChosen] = useState<StandingTerms | null>(null);

  const { sends = 'repayments', every = 'month', status } = stored.data ?? {};
  const terms = chosen ?? { sends, every };
  const isRunning = status === 'running';
  const isChanged = terms.sends !== sends || terms.every !== every;

  function choose(next: StandingTerms): void {
    action.reset();
    setChosen(next);
  }

  const footer = !!loaded.data?.wallet && !needsAccount && (!isRunning || isChanged) && (
    <MoneyButton
      action={action}
      title={t(isRunning ? 'change' : 'start')}
      onPress={() => action.start(terms)}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      {!action.error && <HoldBanner />}
      <QueryContent query={loaded}>
        {({ order, wallet }) =>
          wallet ? (
            <Order order={order} wallet={wallet} terms={terms} onChange={choose} />
          ) : (
            <MoneyBlockNote />
          )
        }
      </QueryContent>
      <ConfirmSheet action={action} />
      <UnsavedGuard when={isRunning && isChanged} />
    </Screen>
  );
}
