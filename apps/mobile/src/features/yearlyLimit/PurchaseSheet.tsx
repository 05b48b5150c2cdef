import { useCommand } from '@lepta/client';
import {
  declarationForm,
  mustDeclare,
  remainingYearlyLimit,
  YEARLY_LIMIT,
  yearOf,
  type Buyer,
  type Kopecks,
  type QuoteOf,
} from '@lepta/domain';
import { Button, FailureBanner, FormMoney, Stack, Text, useStrings, useZodForm } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { MoneyButton, MoneySheet, type MoneySheetProps } from '@/features/money';
import { useBuyer, useToday } from '@/hooks';
import { yearlyLimitStrings } from './strings';

type PurchaseCommand = 'invest' | 'buyOffer' | 'buyBasket' | 'placeAutoInvest';

function Question({ year, onSaved }: { year: number; onSaved: (amount: Kopecks) => void }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const [isTyping, setTyping] = useState(false);
  const { control, handleSubmit } = useZodForm(declarationForm, { amount: '' });
  const declare = useCommand('declareOtherInvestments');
  const answer = ({ amount }: { amount: Kopecks }): void =>
    declare.mutate({ amount }, { onSuccess: () => onSaved(amount) });
  return (
    <Stack testID="other-platforms">
      <Stack gap={4}>
        <Text variant="label">{t('question.title', { year })}</Text>
        <Text variant="caption" color="secondary">
          {t('question.hint', { limit: YEARLY_LIMIT })}
        </Text>
      </Stack>
      {isTyping ? (
        <>
          <FormMoney autoFocus control={control} name="amount" label={t('amount', { year })} />
          <MoneyButton action={declare} title={t('question.save')} onPress={handleSubmit(answer)} />
        </>
      ) : (
        <Stack gap={8}>
          <MoneyButton action={declare} title={t('question.no')} onPress={() => answer({ amount: 0 })} />
          <Button variant="outline" title={t('question.yes')} onPress={() => setTyping(true)} />
        </Stack>
      )}
    </Stack>
  );
}

function AskFirst({
  buyer,
  cost,
  children,
}: {
  buyer: Buyer;
  cost: Kopecks;
  children: ReactNode;
}): ReactNode {
  const today = useToday();
  // The purchase itself uses the limit up, so the wallet is taken as it was when the sheet opened.
  const [{ wallet, investorType }] = useState(buyer);
  const [declared, setDeclared] = useState<Kopecks | null>(null);
  if (!mustDeclare({ wallet, investorType }, today)) return children;

  const year = yearOf(today);
  if (declared === null) return <Question year={year} onSaved={setDeclared} />;
  const answered = { investorType, wallet: { ...wallet, declaredByYear: { [year]: declared } } };
  const remaining = remainingYearlyLimit(answered, today) ?? Infinity;
  return cost > remaining ? <FailureBanner error={{ reason: 'yearly-limit', remaining }} /> : children;
}

interface PurchaseSheetProps<Name extends PurchaseCommand> extends Omit<MoneySheetProps<Name>, 'gate'> {
  /** What it takes from the yearly limit at once. */
  cost?: (quote: QuoteOf<Name>) => Kopecks;
}

/** The sheet of whatever uses the yearly limit. Once a year it asks about other platforms before it takes the code. */
export function PurchaseSheet<Name extends PurchaseCommand>({
  cost,
  ...sheet
}: PurchaseSheetProps<Name>): ReactNode {
  const buyer = useBuyer().data;
  return (
    <MoneySheet<Name>
      {...sheet}
      gate={
        buyer &&
        ((quote, codeEntry) => (
          <AskFirst buyer={buyer} cost={cost?.(quote) ?? 0}>
            {codeEntry}
          </AskFirst>
        ))
      }
    />
  );
}
