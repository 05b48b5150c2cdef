import { useCommand, useConnection } from '@lepta/client';
import { answersForm, stageOf, type Loan, type Question } from '@lepta/domain';
import {
  Button,
  Card,
  DividedList,
  FailureBanner,
  FormText,
  Stack,
  Text,
  useStrings,
  useZodForm,
} from '@lepta/ui';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormDraft } from '@/hooks';
import { myLoanStrings } from './strings';

function Message({ heading, text, strong }: { heading: string; text: string; strong?: boolean }): ReactNode {
  return (
    <Stack gap={2}>
      <Text variant="caption" color="faint">
        {heading}
      </Text>
      <Text variant={strong ? 'label' : 'body'}>{text}</Text>
    </Stack>
  );
}

interface AnswerProps {
  loanId: string;
  questionId: string;
  form: UseFormReturn<Record<string, string>>;
  /** It is the screen's main action. */
  leads: boolean;
}

function AnswerField({ loanId, questionId, form, leads }: AnswerProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const offline = useConnection() === 'offline';
  const { mutate, isPending, isSuccess, error } = useCommand('answerQuestion');
  const answer = useWatch({ control: form.control, name: questionId }) ?? '';
  return (
    <>
      <FormText
        control={form.control}
        name={questionId}
        multiline
        label={t('questions.answer')}
        hint={t(offline ? 'questions.offline' : 'questions.hint')}
      />
      <FailureBanner error={error} />
      <Button
        variant={leads ? 'filled' : 'tinted'}
        title={t('questions.send')}
        disabled={offline || !answer.trim()}
        loading={isPending || isSuccess}
        onPress={async () => (await form.trigger(questionId)) && mutate({ loanId, questionId, answer })}
      />
    </>
  );
}

interface QuestionsProps {
  loan: Loan;
  questions: readonly Question[];
}

/** The questions that wait for the borrower. What is typed is kept on the phone until it is sent. */
export function OpenQuestionsCard({ loan, questions }: QuestionsProps): ReactNode {
  const t = useStrings(myLoanStrings);
  const form = useZodForm(answersForm, {});
  useFormDraft('answers', form);
  return (
    <Card
      testID="open-questions"
      gap={0}
      title={t(questions.length > 1 ? 'questions.several' : 'questions.one')}
    >
      <DividedList>
        {questions.map(({ id, text, askedAt }, index) => (
          <Stack key={id} style={styles.question}>
            <Message strong heading={t('questions.askedAt', { askedAt })} text={text} />
            <AnswerField
              loanId={loan.id}
              questionId={id}
              form={form}
              leads={index === 0 && stageOf(loan) !== 'offered'}
            />
          </Stack>
        ))}
      </DividedList>
    </Card>
  );
}

/** Those that were answered, or that need no answer since the application closed. */
export function PastQuestionsCard({ questions }: Pick<QuestionsProps, 'questions'>): ReactNode {
  const t = useStrings(myLoanStrings);
  return (
    <Card testID="past-questions" gap={0} title={t('questions.past')}>
      <DividedList>
        {questions.map(({ id, text, askedAt, answer }) => (
          <Stack key={id} style={styles.question}>
            <Message strong heading={t('questions.askedAt', { askedAt })} text={text} />
            {answer ? (
              <Message heading={t('questions.sentAt', { sentAt: answer.sentAt })} text={answer.text} />
            ) : (
              <Text color="secondary">{t('questions.lapsed')}</Text>
            )}
          </Stack>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ question: { gap: 12, paddingVertical: 12 } });
