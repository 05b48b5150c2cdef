import { useCommand } from '@lepta/client';
import { commands, QUALIFICATION_GROUNDS, type Qualification } from '@lepta/domain';
import {
  Banner,
  Button,
  Card,
  clientStrings,
  FailureBanner,
  FormChoice,
  FormText,
  Text,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { UnsavedGuard } from '@/components';
import { qualificationStrings } from './strings';

export function QualificationForm({ rejected }: { rejected: Qualification | null }): ReactNode {
  const t = useStrings(qualificationStrings);
  const label = useStrings(clientStrings);
  const apply = useCommand('applyForQualification');
  const { control, handleSubmit, formState } = useZodForm(commands.applyForQualification.input, {
    ground: rejected?.ground ?? 'assets',
    details: rejected?.details ?? '',
  });
  const ground = useWatch({ control, name: 'ground' });
  return (
    <>
      {!!rejected?.rejectReason && (
        <Banner tone="error" title={t('rejected')} message={rejected.rejectReason} />
      )}
      <Card title={t('apply')} subtitle={t('applyHint')} gap={16}>
        <FormChoice
          control={control}
          name="ground"
          label={label('qualificationGround')}
          options={QUALIFICATION_GROUNDS.map((value) => ({ value, label: label(`ground.${value}`) }))}
        />
        <FormText
          control={control}
          name="details"
          label={t('details')}
          hint={t(`explain.${ground}`)}
          multiline
        />
      </Card>
      <Text color="secondary">{t('risk')}</Text>
      <FailureBanner error={apply.error} />
      <Button
        size="lg"
        title={t('send')}
        loading={apply.isPending || apply.isSuccess}
        onPress={handleSubmit((values) => apply.mutate(values))}
      />
      <UnsavedGuard when={!!formState.dirtyFields.details} />
    </>
  );
}
