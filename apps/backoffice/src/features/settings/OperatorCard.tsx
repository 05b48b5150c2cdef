import { commands, formatIdentifier, type Operator } from '@lepta/domain';
import { Card, commonStrings, DividedList, FormText, LabelValueRow, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { settingsStrings } from './strings';

const schema = commands.saveOperator.input;
const FIELDS = schema.keyof().options;

export function OperatorCard({ operator }: { operator: Operator | null }): ReactNode {
  const t = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const shown = operator && { ...operator, supportEmail: formatIdentifier(operator.supportEmail) };
  const saved = Object.fromEntries(FIELDS.map((name) => [name, shown?.[name] ?? '']));
  const edit = (
    <CommandButton
      command="saveOperator"
      variant="tinted"
      size="sm"
      title={t('operator.edit')}
      seen={Object.fromEntries(FIELDS.map((name) => [name, operator?.[name] ?? null]))}
      editing={{
        describe: (details) =>
          Object.fromEntries(FIELDS.map((name) => [t(`operator.${name}`), details[name] ?? ''])),
      }}
      confirmTitle={common('save')}
      schema={schema}
      defaults={saved}
      input={(details) => details}
      done={t('operator.done')}
    >
      {({ control }) =>
        FIELDS.map((name) => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={t(`operator.${name}`)}
            hint={name === 'registerEntry' ? t('operator.registerHint') : undefined}
            autoComplete="off"
          />
        ))
      }
    </CommandButton>
  );
  return (
    <Card title={t('operator.title')} action={edit} gap={4}>
      {shown ? (
        <DividedList>
          {FIELDS.map((name) => (
            <LabelValueRow key={name} label={t(`operator.${name}`)} value={shown[name] ?? '—'} />
          ))}
        </DividedList>
      ) : (
        <Text color="faint">{t('unset')}</Text>
      )}
    </Card>
  );
}
