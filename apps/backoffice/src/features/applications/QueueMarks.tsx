import { loanFileOf, useDocument } from '@lepta/client';
import { openQuestions, reviewStageOf, type Loan } from '@lepta/domain';
import { Badge, Row, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { applicationsStrings } from './strings';

const STAGE_TONES = { review: 'warning', offered: 'neutral', accepted: 'success' } as const;

/** An application's stage, and how its questions stand. An answer is news until terms are offered after it. */
export function QueueMarks({ loan }: { loan: Loan }): ReactNode {
  const t = useStrings(applicationsStrings);
  const questions = useDocument(loanFileOf(loan.id)).data?.questions ?? [];
  const stage = reviewStageOf(loan);
  const answered = questions.some(({ answer }) => answer && answer.sentAt > (loan.termsOfferedAt ?? 0));
  return (
    <Row wrap gap={4} style={{ maxWidth: '100%' }}>
      <Badge label={t(`stage.${stage}`)} tone={STAGE_TONES[stage]} />
      {answered && <Badge label={t('answered')} tone="info" icon="message-reply-text-outline" />}
      {openQuestions(loan, { questions }).length > 0 && (
        <Badge label={t('awaitsAnswer')} icon="clock-outline" />
      )}
    </Row>
  );
}
