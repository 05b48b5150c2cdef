import { collectionNotesOf, useList } from '@lepta/client';
import { servicingCommands, type IssuedLoan } from '@lepta/domain';
import { Badge, Card, FormText, QueryContent, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton, CommandWithReasonButton } from '../../components';
import { useToday } from '../../hooks';
import { CaseCard } from '../collections/CaseCard';
import { EventPreview } from '../loanPreviews/previews';
import { loanStrings } from './strings';

const noteForm = servicingCommands.addCollectionNote.input.omit({ loanId: true });

function CollectionButtons({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(loanStrings);
  const format = useFormat();
  const today = useToday();
  const { id: loanId, companyName } = loan;
  return (
    <Row wrap>
      <CommandButton
        command="addCollectionNote"
        variant="outline"
        size="sm"
        icon="bullhorn-outline"
        title={t('collection.addNote')}
        message={t('collection.publicMessage')}
        confirmTitle={t('collection.publish')}
        subject={companyName}
        schema={noteForm}
        defaults={{ date: format.numericDay(today), text: '' }}
        input={(note) => ({ loanId, ...note })}
        done={t('collection.noteAdded')}
      >
        {({ control }) => (
          <>
            <FormText control={control} name="date" label={t('date')} />
            <FormText
              control={control}
              name="text"
              label={t('collection.noteText')}
              hint={t('collection.seenByHolders')}
              multiline
              autoFocus
            />
          </>
        )}
      </CommandButton>
      {loan.status === 'overdue' && (
        <CommandWithReasonButton
          command="postDefault"
          size="sm"
          title={t('collection.default')}
          subject={companyName}
          message={t('collection.defaultMessage')}
          hint={t('collection.seenByHolders')}
          input={({ cause }) => ({ loanId, reason: cause })}
          preview={() => <EventPreview loanId={loanId} event={{ kind: 'default', date: today }} />}
          done={t('collection.defaulted')}
        />
      )}
      {loan.status === 'default' && !loan.servicing.collectionEndedAt && (
        <CommandButton
          command="endCollection"
          variant="danger"
          size="sm"
          title={t('collection.end')}
          subject={companyName}
          message={t('collection.endMessage')}
          input={() => ({ loanId })}
          preview={() => <EventPreview loanId={loanId} event={{ kind: 'collection-end', date: today }} />}
          done={t('collection.ended')}
        />
      )}
    </Row>
  );
}

/** What holders are told. Shown while a loan is being collected, and afterwards if they were told anything. */
function UpdatesCard({ loan }: { loan: IssuedLoan }): ReactNode {
  const t = useStrings(loanStrings);
  const format = useFormat();
  const notes = useList(collectionNotesOf(loan.id));
  const collecting = loan.status === 'overdue' || loan.status === 'default';
  const endedAt = loan.servicing.collectionEndedAt;
  if (!collecting && !notes.data?.length) return null;
  return (
    <Card
      title={t('collection.notes')}
      subtitle={endedAt ? t('ended.collection', { date: endedAt }) : undefined}
      action={<Badge icon="bullhorn-outline" tone="info" label={t('collection.public')} />}
      testID="updates"
    >
      {collecting && <CollectionButtons loan={loan} />}
      {notes.data?.length === 0 && <Text color="secondary">{t('collection.noNotes')}</Text>}
      <QueryContent query={notes}>
        {(items) =>
          items.map(({ id, date, text }) => (
            <Stack key={id} gap={0}>
              <Text variant="caption" color="faint">
                {format.longDay(date)}
              </Text>
              <Text>{text}</Text>
            </Stack>
          ))
        }
      </QueryContent>
    </Card>
  );
}

/** What staff keep to themselves, and apart from it what holders are told. */
export function CollectionCard({ loan }: { loan: IssuedLoan }): ReactNode {
  return (
    <>
      <CaseCard loan={loan} />
      <UpdatesCard loan={loan} />
    </>
  );
}
