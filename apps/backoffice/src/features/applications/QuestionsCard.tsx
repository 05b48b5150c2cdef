import { openQuestions, questionForm, type Loan, type LoanFile } from '@lepta/domain';
import { Badge, Card, Divider, FormText, Row, Stack, Text, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { CommandButton } from '../../components';
import { applicationsStrings } from './strings';

function Message({ dated, text, strong }: { dated: string; text: string; strong?: boolean }): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant="caption" color="faint">
        {dated}
      </Text>
      <Text variant={strong ? 'label' : 'body'}>{text}</Text>
    </Stack>
  );
}

export function QuestionsCard({ loan, file }: { loan: Loan; file: LoanFile }): ReactNode {
  const t = useStrings(applicationsStrings);
  const awaited = openQuestions(loan, file).length > 0;
  return (
    <Card title={t('questions.title')} testID="questions">
      {file.questions.length === 0 && <Text color="secondary">{t('questions.none')}</Text>}
      {file.questions.map(({ id, text, askedAt, answer }, index) => (
        <Stack key={id} gap={8}>
          {index > 0 && <Divider />}
          <Message dated={t('questions.askedAt', { at: askedAt })} text={text} strong />
          {answer ? (
            <Message dated={t('questions.answeredAt', { at: answer.sentAt })} text={answer.text} />
          ) : (
            <Badge label={t(awaited ? 'awaitsAnswer' : 'questions.unanswered')} />
          )}
        </Stack>
      ))}
      {loan.status === 'review' && (
        <Row>
          <CommandButton
            command="askBorrower"
            variant="tinted"
            title={t('questions.ask')}
            confirmTitle={t('questions.send')}
            subject={loan.companyName}
            schema={questionForm}
            defaults={{ question: '' }}
            input={({ question }) => ({ loanId: loan.id, question })}
            done={t('questions.sent')}
          >
            {({ control }) => (
              <FormText
                control={control}
                name="question"
                label={t('questions.field')}
                hint={t('questions.hint')}
                multiline
                autoFocus
              />
            )}
          </CommandButton>
        </Row>
      )}
    </Card>
  );
}
