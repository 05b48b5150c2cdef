import { CALL_OUTCOMES, type CollectionCase } from '@lepta/domain';
import {
  Banner,
  DividedList,
  FormChoice,
  FormMoney,
  FormText,
  LabelValueRow,
  useFormat,
  useStrings,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { CommandButton } from '../../components';
import { useToday } from '../../hooks';
import { useBorrowerContact } from './borrowerContact';
import { callForm, type TypedCall } from './callForm';
import { daysLate, PhoneLink, type CaseProps } from './caseCells';
import { CaseHistory } from './CaseHistory';
import { collectionsStrings } from './strings';

function CallFields({ control }: { control: Control<TypedCall, unknown, unknown> }): ReactNode {
  const t = useStrings(collectionsStrings);
  const results = [
    { value: 'promised', label: t('call.promised') },
    ...CALL_OUTCOMES.map((value) => ({ value, label: t(`entry.${value}`) })),
  ];
  const date = { control, placeholder: t('call.datePattern') };
  return (
    <>
      <FormChoice control={control} name="result" label={t('call.result')} options={results} />
      {useWatch({ control, name: 'result' }) === 'promised' ? (
        <>
          <FormMoney control={control} name="promisedAmount" label={t('call.amount')} />
          <FormText {...date} name="promisedDate" label={t('call.by')} hint={t('call.byHint')} />
        </>
      ) : (
        <FormText {...date} name="nextCallDate" label={t('call.next')} hint={t('call.nextHint')} />
      )}
      <FormText
        control={control}
        name="privateNote"
        label={t('note.label')}
        hint={t('note.hint')}
        multiline
      />
    </>
  );
}

function CallBrief({ item }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const { money } = useFormat();
  const today = useToday();
  return (
    <>
      {item.stage === 'closed' ? (
        <Banner tone="info" message={t('call.leftDesk')} />
      ) : (
        <DividedList>
          <LabelValueRow label={t('phone')} value={<PhoneLink item={item} />} />
          <LabelValueRow label={t('call.owedToday')} value={money(item.owed)} />
          <LabelValueRow label={t('daysLate')} value={daysLate(item, today)} />
          <LabelValueRow label={t('assignee')} value={item.assignee?.name ?? t('nobody')} />
        </DividedList>
      )}
      <CaseHistory loanId={item.id} />
    </>
  );
}

interface LogCallButtonProps extends CaseProps {
  /** Hears of the case while its dialog is open, and of null after that. The button must stay until then. */
  onCalling: (item: CollectionCase | null) => void;
}

/** The call, its promise and its note in one dialog, beside all that the caller needs to know. */
export function LogCallButton({ item, onCalling }: LogCallButtonProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const { typedMoney } = useFormat();
  return (
    <CommandButton
      command="logCall"
      variant="tinted"
      size="sm"
      title={t('call.title')}
      confirmTitle={t('call.confirm')}
      subject={useBorrowerContact(item)?.name}
      schema={callForm}
      defaults={{
        result: 'promised',
        promisedAmount: typedMoney(item.owed),
        promisedDate: '',
        nextCallDate: '',
        privateNote: '',
      }}
      input={(call) => ({ loanId: item.id, ...call })}
      preview={() => <CallBrief item={item} />}
      done={t('call.done')}
      onOpen={() => onCalling(item)}
      onClose={() => onCalling(null)}
    >
      {({ control }) => <CallFields control={control} />}
    </CommandButton>
  );
}
