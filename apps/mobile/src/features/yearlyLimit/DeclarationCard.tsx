import { useCommand } from '@lepta/client';
import { declarationForm, type Kopecks } from '@lepta/domain';
import { Banner, Card, commonStrings, FormMoney, Text, useFormat, useStrings, useZodForm } from '@lepta/ui';
import type { ReactNode } from 'react';
import { UnsavedGuard } from '@/components';
import { MoneyButton } from '@/features/money';
import { yearlyLimitStrings } from './strings';

export function DeclarationCard({ year, declared }: { year: number; declared: Kopecks }): ReactNode {
  const t = useStrings(yearlyLimitStrings);
  const common = useStrings(commonStrings);
  const { typedMoney } = useFormat();
  const form = useZodForm(declarationForm, { amount: typedMoney(declared) });
  const { isDirty } = form.formState;
  const declare = useCommand('declareOtherInvestments');
  const save = form.handleSubmit((input) =>
    declare.mutate(input, { onSuccess: () => form.reset(form.getValues()) }),
  );
  return (
    <Card title={t('declare')}>
      <Text color="secondary">{t('declareHint')}</Text>
      <FormMoney selectTextOnFocus control={form.control} name="amount" label={t('amount', { year })} />
      {declare.isSuccess && !isDirty && <Banner tone="success" message={t('saved')} />}
      <MoneyButton action={declare} title={common('save')} onPress={save} />
      <UnsavedGuard when={isDirty} />
    </Card>
  );
}
