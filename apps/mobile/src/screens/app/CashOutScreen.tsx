import type { CashOutOrder, CashOutPlan, Percent } from '@lepta/domain';
import { useState, type ReactNode } from 'react';
import { CashOutSheet } from '@/features/cashOut/CashOutSheet';
import { OrderStep } from '@/features/cashOut/OrderStep';
import { PlanStep } from '@/features/cashOut/PlanStep';
import { Progress } from '@/features/cashOut/Progress';
import { useOrderForm } from '@/features/cashOut/useOrderForm';
import { useMoneyAction } from '@/features/money';
import { ConfirmWithdrawalSheet } from '@/features/wallet/ConfirmWithdrawalSheet';
import { useWallet } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

/** The order, then its plan. Once a cash-out runs, wherever it was started, the screen follows it to its end. */
export function CashOutScreen({ navigation, route }: ScreenProps<'CashOut'>): ReactNode {
  const form = useOrderForm(route.params?.amount);
  const cashOut = useMoneyAction('startCashOut');
  const withdrawal = useMoneyAction('withdraw');
  const [order, setOrder] = useState<CashOutOrder | null>(null);
  const [seen, setSeen] = useState<CashOutPlan | null>(null);
  const [followedId, setFollowedId] = useState<string | null>(null);

  const end = cashOut.attempt?.end;
  const startedId = useWallet().data?.cashOutId ?? (end?.status === 'done' && end.result.cashOutId);
  if (startedId && startedId !== followedId) setFollowedId(startedId);

  function changeOrder(next: CashOutOrder | null): void {
    cashOut.reset();
    withdrawal.reset();
    setOrder(next);
  }

  function chooseFloor(floorPercent: Percent): void {
    form.setValue('floorPercent', String(floorPercent), { shouldValidate: true });
    changeOrder(order && { ...order, floorPercent });
  }

  function start(plan: CashOutPlan): void {
    setSeen(plan);
    cashOut.start({ amount: plan.amount, floorPercent: plan.floorPercent });
  }

  const step = { withdrawal, onFloor: chooseFloor };
  return (
    <>
      {followedId ? (
        <Progress cashOutId={followedId} />
      ) : order ? (
        <PlanStep
          {...step}
          order={order}
          cashOut={cashOut}
          onStart={start}
          onBack={() => changeOrder(null)}
        />
      ) : (
        <OrderStep {...step} form={form} onOrder={changeOrder} />
      )}
      <CashOutSheet action={cashOut} seen={seen} />
      <ConfirmWithdrawalSheet action={withdrawal} onDone={() => navigation.popToTop()} />
    </>
  );
}
