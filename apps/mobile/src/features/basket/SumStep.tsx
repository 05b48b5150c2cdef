import { autoInvestSettingsOf, useDocument } from '@lepta/client';
import {
  MIN_INVESTMENT,
  moneyToPlace,
  remainingYearlyLimit,
  spendable,
  unearmarked,
  type Buyer,
} from '@lepta/domain';
import { Card, Chip, FormMoney, Row, StateCard, type StateCardProps, useStrings } from '@lepta/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components';
import { IdentityNotice } from '@/features/identity/IdentityNotice';
import { MoneyButton } from '@/features/money';
import { DebtBanner } from '@/features/wallet/DebtBanner';
import { TaxOwedBanner } from '@/features/wallet/TaxOwedBanner';
import { useMe, useOpenTab, useToday } from '@/hooks';
import { ChoiceCards } from './ChoiceCards';
import { FillingCard } from './FillingCard';
import { basketStrings } from './strings';
import type { BasketForm } from './useBasketForm';

interface SumStepProps {
  form: BasketForm;
  buyer: Buyer;
}

function AmountCard({ form, buyer }: SumStepProps): ReactNode {
  const t = useStrings(basketStrings);
  const today = useToday();
  const reserve = useDocument(autoInvestSettingsOf(useMe().id)).data?.reserve ?? 0;
  const available = spendable(buyer.wallet);
  const most = moneyToPlace(buyer, 0, today);
  const spare = moneyToPlace(buyer, reserve, today);
  const waiting = available - unearmarked(buyer.wallet);
  const unlimited = waiting > 0 ? 'amount.earmarked' : 'amount.available';
  return (
    <Card gap={4}>
      <FormMoney
        autoFocus={form.isBlank()}
        control={form.control}
        name="amount"
        label={t('amount.label')}
        hint={t(most < available - waiting ? 'amount.limited' : unlimited, { available, most, waiting })}
      />
      <Row wrap gap={4}>
        <Chip label={t('amount.most')} onPress={() => form.fill(most)} />
        {spare < most && spare >= MIN_INVESTMENT && (
          <Chip label={t('amount.keep', { reserve })} onPress={() => form.fill(spare)} />
        )}
      </Row>
    </Card>
  );
}

/** Why no sum can be invested, and where to go from here. */
function useDeadEnd(buyer: Buyer): StateCardProps | null {
  const t = useStrings(basketStrings);
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { kycStatus } = useMe();
  const limit = remainingYearlyLimit(buyer, useToday()) ?? Infinity;
  const words = (
    cause: 'identity' | 'cashOut' | 'limit' | 'balance',
    onPress: () => void,
  ): StateCardProps => ({
    title: t(`cannot.${cause}.title`),
    hint: t(`cannot.${cause}.hint`, { minimum: MIN_INVESTMENT }),
    action: { title: t(`cannot.${cause}.action`), onPress },
  });

  if (kycStatus !== 'approved')
    return { icon: 'briefcase-plus-outline', ...words('identity', () => openTab('Loans')) };
  const { cashOutId } = buyer.wallet;
  if (cashOutId)
    return { icon: 'tag-outline', ...words('cashOut', () => navigate('CashOutProgress', { cashOutId })) };
  if (limit < MIN_INVESTMENT) return { icon: 'gauge', ...words('limit', () => navigate('YearlyLimit')) };
  if (spendable(buyer.wallet) >= MIN_INVESTMENT) return null;
  return { icon: 'wallet-outline', ...words('balance', () => navigate('Deposit')) };
}

/** Asks how much to invest, and in what. */
export function SumStep({ form, buyer }: SumStepProps): ReactNode {
  const t = useStrings(basketStrings);
  const deadEnd = useDeadEnd(buyer);
  const frame = { title: t('title'), subtitle: t('subtitle') };

  if (buyer.wallet.basketId)
    return (
      <Screen {...frame}>
        <FillingCard wallet={buyer.wallet} />
        <StateCard icon="timer-sand" title={t('cannot.filling.title')} hint={t('cannot.filling.hint')} />
      </Screen>
    );
  if (deadEnd)
    return (
      <Screen {...frame}>
        <IdentityNotice />
        <DebtBanner />
        <TaxOwedBanner />
        <StateCard {...deadEnd} />
      </Screen>
    );
  return (
    <Screen {...frame} footer={<MoneyButton title={t('showPlan')} onPress={form.submit} />}>
      <AmountCard form={form} buyer={buyer} />
      <ChoiceCards {...form} />
    </Screen>
  );
}
