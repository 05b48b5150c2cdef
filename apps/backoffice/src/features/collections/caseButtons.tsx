import { CSV_TYPE } from '@lepta/domain';
import { FormText, useLanguage, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, downloadBase64 } from '../../components';
import { useStaff } from '../../hooks';
import { useBorrowerContact } from './borrowerContact';
import { noteForm } from './callForm';
import type { CaseProps } from './caseCells';
import { collectionsStrings } from './strings';

export function PrivateNoteButton({ item }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  return (
    <CommandButton
      command="addPrivateNote"
      variant="outline"
      size="sm"
      icon="lock-outline"
      title={t('note.label')}
      confirmTitle={t('note.save')}
      subject={useBorrowerContact(item)?.name}
      schema={noteForm}
      defaults={{ privateNote: '' }}
      input={(note) => ({ loanId: item.id, ...note })}
      done={t('note.done')}
    >
      {({ control }) => (
        <FormText
          control={control}
          name="privateNote"
          label={t('entry.note')}
          hint={t('note.hint')}
          multiline
          autoFocus
        />
      )}
    </CommandButton>
  );
}

export function AssignButton({ item }: CaseProps): ReactNode {
  const t = useStrings(collectionsStrings);
  const { id: loanId, assignee } = item;
  const step = useStaff().id === assignee?.id ? 'release' : 'take';
  return (
    <CommandButton
      key={step}
      command={`${step}Case`}
      variant="outline"
      size="sm"
      title={t(`${step}.title`)}
      subject={useBorrowerContact(item)?.name}
      message={assignee && step === 'take' ? t('take.from', { name: assignee.name }) : t(`${step}.message`)}
      input={() => ({ loanId })}
      seen={{ assignee }}
      done={t(`${step}.done`)}
    />
  );
}

const FILES = {
  demand: { command: 'printDemand', icon: 'printer-outline', type: 'application/pdf' },
  register: { command: 'exportLenders', icon: 'download-outline', type: CSV_TYPE },
} as const;

export function FileButton({ item, file }: CaseProps & { file: keyof typeof FILES }): ReactNode {
  const t = useStrings(collectionsStrings);
  const language = useLanguage();
  const { command, icon, type } = FILES[file];
  return (
    <CommandButton
      command={command}
      variant="outline"
      size="sm"
      icon={icon}
      title={t(`${file}.title`)}
      confirmTitle={t('download')}
      subject={useBorrowerContact(item)?.name}
      message={t(`${file}.message`)}
      input={() => ({ loanId: item.id, language })}
      onDone={(made) => downloadBase64(made, type)}
    />
  );
}
