import { JOB_STALLS_AFTER, type Job } from '@lepta/domain';
import { Badge, Card, defineStrings, ProgressBar, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { Link } from '../../components';
import { useNow } from '../../hooks';

const jobStrings = defineStrings('desk.jobs', {
  ru: {
    title: 'Фоновые задания',
    none: 'Все задания выполнены, зависших нет.',
    stuck: 'Зависло',
    touched: 'последний шаг {{age}}',
    progress: '{{processed, number}} из {{total, number}}',
    loan: 'Открыть заём',
    kind: {
      issue: 'Выдача займа',
      payout: 'Выплата инвесторам',
      overdue: 'Отметка о просрочке',
      default: 'Отметка о дефолте',
      refund: 'Возврат денег инвесторам',
      'announce-funding': 'Уведомление о конце сбора',
      'auto-invest': 'Автоинвест',
      'refresh-offers': 'Пересчёт доходности на рынке',
      'withdraw-offers': 'Снятие предложений с рынка',
      'import-statement': 'Проведение выписки',
    },
  },
  en: {
    title: 'Background jobs',
    none: 'Every job is done, and none is stuck.',
    stuck: 'Stuck',
    touched: 'last step {{age}}',
    progress: '{{processed, number}} of {{total, number}}',
    loan: 'Open the loan',
    kind: {
      issue: 'Issuing the loan',
      payout: 'Paying the holders',
      overdue: 'Marking as overdue',
      default: 'Marking the default',
      refund: 'Refunding investors',
      'announce-funding': 'Announcing the funding',
      'auto-invest': 'Auto-invest',
      'refresh-offers': 'Refreshing market yields',
      'withdraw-offers': 'Withdrawing market offers',
      'import-statement': 'Importing a statement',
    },
  },
});

function JobProgress({ job, linked }: { job: Job; linked: boolean }): ReactNode {
  const t = useStrings(jobStrings);
  const format = useFormat();
  const now = useNow();
  const { task, processed, total, touchedAt, lastError } = job;
  const name = t(`kind.${task.kind}`);
  return (
    <Stack gap={4}>
      <Row wrap gap={12}>
        <Text variant="label">{name}</Text>
        {(now - touchedAt > JOB_STALLS_AFTER || lastError !== null) && (
          <Badge tone="error" label={t('stuck')} />
        )}
        <Text flex color="faint">
          {t('touched', { age: format.age(touchedAt, now) })}
        </Text>
        {linked && 'loanId' in task && task.loanId !== null && (
          <Link to={['Loan', { loanId: task.loanId }]}>{t('loan')}</Link>
        )}
        {total !== null && <Text>{t('progress', { processed, total })}</Text>}
      </Row>
      {total !== null && <ProgressBar label={name} value={processed} max={total} />}
      {lastError !== null && (
        <Text variant="caption" color="error" numberOfLines={3}>
          {lastError}
        </Text>
      )}
    </Stack>
  );
}

/** Pending jobs. With `linked`, each leads to its loan. */
export function JobsCard({ jobs, linked = false }: { jobs: Job[]; linked?: boolean }): ReactNode {
  const t = useStrings(jobStrings);
  return (
    <Card title={t('title')} testID="jobs">
      {jobs.length === 0 && <Text color="secondary">{t('none')}</Text>}
      {jobs.map((job) => (
        <JobProgress key={job.id} job={job} linked={linked} />
      ))}
    </Card>
  );
}
