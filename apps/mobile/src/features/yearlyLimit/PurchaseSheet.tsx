import { useCommand } from '@lepta/client';
import { declarationForm, YEARLY_LIMIT, yearOf, type Kopecks } from '@lepta/domain';
import { Button, FormMoney, Sheet, Stack, Text, useStrings, useZodForm } from '@lepta/ui';
import { useState, type ReactNode } from 'react';
import { MoneyButton, MoneySheet, type MoneySheetProps } from '@/features/money';
import { useToday } from '@/hooks';
import { yearlyLimitStrings } from './strings';
import type { PurchaseAction, PurchaseCommand } from './usePurchaseAction';

function Question({ onAnswered }: { onAnswered: () => void }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const year = yearOf(useToday());
  const [isTyping, setTyping] = useState(false);
  const { control, handleSubmit } = useZodForm(declarationForm, { amount: '' });
  const declare = useCommand('declareOtherInvestments');
  const answer = ({ amount }: { amount: Kopecks }): void =>
    declare.mutate({ amount }, { onSuccess: () => onAnswered() });
  // Once it is saved, the question stays until the code is sent.
  const saving = { isPending: declare.isPending || declare.isSuccess, error: declare.error };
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
          <MoneyButton action={saving} title={t('question.save')} onPress={handleSubmit(answer)} />
        </>
      ) : (
        <Stack gap={8}>
          <MoneyButton action={saving} title={t('question.no')} onPress={() => answer({ amount: 0 })} />
          <Button
            variant="outline"
            title={t('question.yes')}
            disabled={saving.isPending}
            onPress={() => setTyping(true)}
          />
        </Stack>
      )}
    </Stack>
  );
}

interface PurchaseSheetProps<Name extends PurchaseCommand> extends MoneySheetProps<Name> {
  action: PurchaseAction<Name>;
}

/** The sheet of whatever uses the yearly limit, which the year's question about other platforms leads to. */
export function PurchaseSheet<Name extends PurchaseCommand>({
  children,
  ...sheet
}: PurchaseSheetProps<Name>): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const { question } = sheet.action;
  return (
    <MoneySheet<Name> {...sheet}>
      {question ? (
        <Sheet visible title={t('title')} onClose={question.onClose}>
          <Question onAnswered={question.onAnswered} />
        </Sheet>
      ) : (
        children
      )}
    </MoneySheet>
  );
}
