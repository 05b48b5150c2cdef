import { creditMemoOf, useDocument } from '@lepta/client';
import { memoForm, type CreditMemo } from '@lepta/domain';
import { Button, Card, FailureBanner, FormText, QueryContent, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { ConflictNotice, Form } from '../../components';
import { useCommandForm, useStaff } from '../../hooks';
import { applicationsStrings } from './strings';

function MemoForm({ loanId, saved }: { loanId: string; saved: CreditMemo | null }): ReactNode {
  const t = useStrings(applicationsStrings);
  const { form, submit, conflict, canSubmit, busy, error } = useCommandForm({
    command: 'saveMemo',
    schema: memoForm,
    defaults: { memo: saved?.text ?? '' },
    input: ({ memo }) => ({ loanId, memo }),
    seen: { text: saved?.text ?? null },
    editing: {
      draftKey: [useStaff().id, loanId, 'memo'].join(),
      describe: ({ memo }) => ({ [t('memo.field')]: memo }),
    },
    ready: ({ isDirty }) => isDirty,
    done: t('memo.saved'),
  });
  return (
    <Card title={t('memo.title')} subtitle={t('memo.hint')} testID="memo">
      <Form onSubmit={submit}>
        <FormText
          control={form.control}
          name="memo"
          label={t('memo.field')}
          hint={saved ? t('memo.savedBy', { name: saved.savedByName, at: saved.savedAt }) : undefined}
          multiline
          numberOfLines={8}
        />
        <ConflictNotice conflict={conflict} />
        <FailureBanner error={error} />
        <Row>
          <Button
            variant="tinted"
            title={t('memo.save')}
            disabled={!canSubmit}
            loading={busy}
            onPress={submit}
          />
        </Row>
      </Form>
    </Card>
  );
}

export function MemoCard({ loanId }: { loanId: string }): ReactNode {
  return (
    <QueryContent query={useDocument(creditMemoOf(loanId))}>
      {(saved) => <MemoForm loanId={loanId} saved={saved} />}
    </QueryContent>
  );
}
