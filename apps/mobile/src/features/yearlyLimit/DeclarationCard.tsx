import { useCommand } from '@lepta/client';
import { declarationForm, type Kopecks } from '@lepta/domain';
import { Banner, Card, commonStrings, FormMoney, Text, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { UnsavedGuard } from '@/components';
import { MoneyButton } from '@/features/money';
import { yearlyLimitStrings } from './strings';

export function DeclarationCard({ year, declared }: { year: number; declared: Kopecks | null }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const common = useStrings(commonStrings);
  const { typedMoney } = useFormat();
  const form = useZodForm(declarationForm, { amount: declared === null ? '' : typedMoney(declared) });
  const { isDirty } = form.formState;
  const declare = useCommand('declareOtherInvestments');
  const save = ({ amount }: { amount: Kopecks }): void =>
    declare.mutate({ amount }, { onSuccess: () => form.reset({ amount: typedMoney(amount) }) });
  return (
    <Card title={declared === null ? t('question.title', { year }) : t('declare')}>
      <Text color="secondary">{t('declareHint')}</Text>
      <FormMoney selectTextOnFocus control={form.control} name="amount" label={t('amount', { year })} />
      {declare.isSuccess && !isDirty && <Banner tone="success" message={t('saved')} />}
      {declared === null && !isDirty ? (
        <MoneyButton action={declare} title={t('question.no')} onPress={() => save({ amount: 0 })} />
      ) : (
        <MoneyButton action={declare} title={common('save')} onPress={form.handleSubmit(save)} />
      )}
      <UnsavedGuard when={isDirty} />
    </Card>
  );
}
