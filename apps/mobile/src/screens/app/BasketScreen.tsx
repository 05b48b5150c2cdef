import type { PlannedLeg } from '@lepta/domain';
import { QueryContent, useStrings } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components';
import { PlanStep } from '@/features/basket/PlanStep';
import { basketStrings } from '@/features/basket/strings';
import { SumStep } from '@/features/basket/SumStep';
import { type PlanRequest, useBasketForm } from '@/features/basket/useBasketForm';
import { useBuyer } from '@/hooks';

export function BasketScreen(): ReactNode {
  const t = useStrings(basketStrings);
  const buyer = useBuyer();
  const [request, setRequest] = useState<PlanRequest | null>(null);
  // They stay dropped when the sum or the strategy is changed.
  const [dropped, setDropped] = useState<PlannedLeg[]>([]);
  const form = useBasketForm(setRequest);

  if (!buyer.data)
    return (
      <Screen title={t('title')}>
        <QueryContent query={buyer}>{() => null}</QueryContent>
      </Screen>
    );
  if (!request) return <SumStep form={form} buyer={buyer.data} />;
  return (
    <PlanStep
      request={request}
      wallet={buyer.data.wallet}
      dropped={dropped}
      onDropped={setDropped}
      onBack={() => setRequest(null)}
    />
  );
}
