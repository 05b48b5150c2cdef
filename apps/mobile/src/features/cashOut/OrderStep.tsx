import { latestCashOutOf, useList } from '@lepta/client';
import { rublesInput, spendable, type CashOutOrder, type Percent } from '@lepta/domain';
import { Banner, Card, FormMoney, FormPercent, ListRow, SegmentedControl, Text, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Screen } from '@/components';
import { HoldBanner, MoneyButton, type MoneyAction } from '@/features/money';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { DestinationGate, useNeedsAccount } from '@/features/wallet/destination';
import { useSavedAccount } from '@/features/wallet/useSavedAccount';
import { useMe, useWallet } from '@/hooks';
import { FloorChips } from './FloorChips';
import { progressStrings } from './progressStrings';
import { cashOutStrings } from './strings';
import { FLOOR_RANGE, type OrderForm } from './useOrderForm';

function LastCashOutCard(): ReactNode {
  const t = useStrings(cashOutStrings);
  const progress = useStrings(progressStrings);
  const { navigate } = useNavigation();
  const last = useList(latestCashOutOf(useMe().id)).data?.[0];
  return (
    last?.endedBecause && (
      <Card rows>
        <ListRow
          icon="history"
          title={t('order.last')}
          caption={progress(`end.${last.endedBecause}.title`)}
          onPress={() => navigate('CashOutProgress', { cashOutId: last.id })}
        />
      </Card>
    )
  );
}

interface OrderStepProps {
  form: OrderForm;
  /** For a sum that the wallet covers. */
  withdrawal: MoneyAction<'withdraw'>;
  onFloor: (floorPercent: Percent) => void;
  onOrder: (order: CashOutOrder) => void;
}

/** Asks for the sum and the floor. */
export function OrderStep({ form, withdrawal, onFloor, onOrder }: OrderStepProps): ReactNode {
  const t = useStrings(cashOutStrings);
  const wallet = useWallet().data;
  const account = useSavedAccount().data;
  const needsAccount = useNeedsAccount();
  const { control, handleSubmit, setValue } = form;
  const typed = useWatch({ control });
  const amount = typed.scope === 'sum' ? rublesInput.safeParse(typed.amount).data : undefined;
  const covered = !!wallet && amount !== undefined && amount <= spendable(wallet);
  const next = covered
    ? { title: t('order.withdraw'), action: withdrawal, onPress: () => withdrawal.start({ amount }) }
    : { title: t('order.next'), onPress: handleSubmit((order) => onOrder(order)) };

  return (
    <Screen title={t('title')} footer={!needsAccount && <MoneyButton {...next} disabled={!account} />}>
      {!(covered && withdrawal.error) && <HoldBanner />}
      <DebtBanner />
      <TaxOwedBanner />
      <DestinationGate>
        {() => (
          <>
            <Card>
              <SegmentedControl
                label={t('order.scope')}
                options={(['sum', 'everything'] as const).map((value) => ({
                  value,
                  label: t(`order.${value}`),
                }))}
                value={typed.scope}
                onChange={(scope) => setValue('scope', scope)}
              />
              {typed.scope === 'sum' ? (
                <FormMoney
                  control={control}
                  name="amount"
                  label={t('order.amount')}
                  hint={wallet ? t('order.inWallet', { amount: spendable(wallet) }) : undefined}
                  onChange={withdrawal.reset}
                />
              ) : (
                <Text color="secondary">{t('order.everythingHint')}</Text>
              )}
            </Card>
            {covered ? (
              <Banner tone="success" title={t('order.covered')} message={t('order.coveredHint')} />
            ) : (
              <Card gap={4}>
                <FormPercent
                  control={control}
                  name="floorPercent"
                  label={t('order.floor')}
                  hint={t('order.floorHint', FLOOR_RANGE)}
                  selectTextOnFocus
                />
                <FloorChips value={Number(typed.floorPercent)} onChange={onFloor} />
              </Card>
            )}
          </>
        )}
      </DestinationGate>
      <LastCashOutCard />
    </Screen>
  );
}
